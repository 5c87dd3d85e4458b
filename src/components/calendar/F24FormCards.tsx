import {useTranslation} from 'react-i18next';
import type {F24Form} from '../../../domain/calendar/f24Form';
import {FigureRow, type ShowBreakdown} from '../breakdown/FigureButton';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {SectionHeader} from '../common/SectionHeader';
import {Column} from '../common/Stack';
import {Notice} from '../feedback/Notice';
import {F24SectionCard} from './F24SectionCard';
import {RowAmounts} from './RowAmounts';
import {useF24Text} from './useF24Text';

interface Props {
  form: F24Form;
  onShowBreakdown: ShowBreakdown;
}

export function F24FormCards({form, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {getTotalLabel} = useF24Text();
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
        <F24SectionCard key={section.name} section={section} onShowBreakdown={onShowBreakdown} />
      ))}
      {reverseChargeRows.length > 0 && (
        <>
          <Notice tone="warning" message={t('calendar.f24.reverseChargeNotice')} />
          <ListCard>
            <RowAmounts rows={reverseChargeRows} onShowBreakdown={onShowBreakdown} />
          </ListCard>
        </>
      )}
      {sections.length > 0 && (
        <ListCard>
          <FigureRow
            label={getTotalLabel(form)}
            calculation={total}
            isTotal
            onShowBreakdown={onShowBreakdown}
          />
        </ListCard>
      )}
    </>
  );
}
