import {useTranslation} from 'react-i18next';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import type {Ravvedimento} from '../../../domain/tax/ravvedimento';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {Card, Divider} from '../common/Card';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Notice} from '../feedback/Notice';
import {CardHeading} from './CardHeading';

interface Props {
  ravvedimento: Ravvedimento;
  onExplain: (calculation: Calculation) => void;
}

export function RavvedimentoCard({ravvedimento, onExplain}: Props) {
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
          onPress={() => onExplain(total)}
        />
        <Divider />
        <AmountRow
          label={t('calendar.ravvedimento.total')}
          value={formatAmount(total.amountCents)}
          isTotal
          onPress={() => onExplain(total)}
        />
      </Column>
      <TermText variant="caption" color="secondary">
        {t('calendar.ravvedimento.explanation')}
      </TermText>
      {inpsNotice}
    </Card>
  );
}
