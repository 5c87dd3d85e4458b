import {useTranslation} from 'react-i18next';
import type {F24Form} from '../../../domain/calendar/f24Form';
import type {Calculation} from '../../../domain/tax/calculation/calculation';
import {useFormatters} from '../../hooks/useFormatters';
import {AmountRow} from '../common/AmountRow';
import {AppText} from '../common/AppText';
import {Card, ListCard} from '../common/Card';
import {SectionHeader} from '../common/SectionHeader';
import {Column} from '../common/Stack';
import {Notice} from '../feedback/Notice';
import {F24SectionCard} from './F24SectionCard';
import {RowAmounts} from './RowAmounts';

interface Props {
  form: F24Form;
  onExplain: (calculation: Calculation) => void;
}

export function F24FormCards({form, onExplain}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {sections, reverseChargeRows, total, hasCredit} = form;
  return (
    <>
      {sections.length > 0 && (
        <Column gap={3}>
          <SectionHeader title={t('calendar.f24.title')} />
          <AppText variant="caption" color="secondary">
            {t('calendar.f24.hint')}
          </AppText>
        </Column>
      )}
      {hasCredit && (
        <Notice
          tone="warning"
          title={t(`calendar.f24.${total.amountCents === 0 ? 'zeroTitle' : 'creditTitle'}`)}
          message={t('calendar.f24.creditNotice')}
        />
      )}
      {sections.map(section => (
        <F24SectionCard key={section.name} section={section} onExplain={onExplain} />
      ))}
      {reverseChargeRows.length > 0 && (
        <Card>
          <Notice tone="warning" message={t('calendar.f24.reverseChargeNotice')} />
          <RowAmounts rows={reverseChargeRows} onExplain={onExplain} />
        </Card>
      )}
      {sections.length > 0 && (
        <ListCard>
          <AmountRow
            label={t('calendar.f24.total')}
            value={formatAmount(total.amountCents)}
            isTotal
            onPress={() => onExplain(total)}
          />
        </ListCard>
      )}
    </>
  );
}
