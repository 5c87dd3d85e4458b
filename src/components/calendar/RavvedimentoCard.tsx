import {useTranslation} from 'react-i18next';
import type {Ravvedimento} from '../../../domain/tax/ravvedimento';
import {useFormatters} from '../../hooks/useFormatters';
import {FigureRow, type ShowBreakdown} from '../breakdown/FigureButton';
import {AmountRow} from '../common/AmountRow';
import {Card, Divider} from '../common/Card';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';
import {CardHeading} from './CardHeading';

interface Props {
  ravvedimento: Ravvedimento;
  onShowBreakdown: ShowBreakdown;
}

export function RavvedimentoCard({ravvedimento, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {lateRows, total, extraCents, hasInpsRows} = ravvedimento;
  const inpsNotice = hasInpsRows && (
    <Notice tone="warning" message={t('calendar.ravvedimento.inps')} />
  );
  if (lateRows.length === 0) {
    return inpsNotice;
  }
  return (
    <Card>
      <CardHeading icon="clock" tone="error" title={t('calendar.ravvedimento.title')} />
      <Column>
        <AmountRow
          label={t('calendar.ravvedimento.extra')}
          value={formatAmount(extraCents, {hasPlusSign: true})}
          onPress={() => onShowBreakdown(total)}
        />
        <Divider />
        <FigureRow
          label={t('calendar.ravvedimento.total')}
          calculation={total}
          isTotal
          onShowBreakdown={onShowBreakdown}
        />
      </Column>
      <TermText variant="caption" color="secondary">
        {t('calendar.ravvedimento.explanation')}
      </TermText>
      {inpsNotice}
    </Card>
  );
}
