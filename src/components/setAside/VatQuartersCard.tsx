import {useTranslation} from 'react-i18next';
import type {VatQuarterSummary} from '../../../domain/tax/vatOverview';
import {useFormatters} from '../../hooks/useFormatters';
import {FigureRow, type ShowBreakdown} from '../breakdown/FigureButton';
import {Card} from '../common/Card';
import {TermText} from '../common/TermText';

interface Props {
  quarters: readonly VatQuarterSummary[];
  onShowBreakdown: ShowBreakdown;
}

export function VatQuartersCard({quarters, onShowBreakdown}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  return (
    quarters.length > 0 && (
      <Card gap={2}>
        <TermText role="heading" variant="bodyStrong">
          {t('setAside.vat.title')}
        </TermText>
        {quarters.map(({taxYear, quarter, dueDate, state, amount, carriedCents}) => (
          <FigureRow
            key={dueDate}
            label={t('setAside.vat.quarter', {quarter, year: taxYear})}
            caption={t(`setAside.vat.states.${state}`, {
              date: formatDate(dueDate, 'medium'),
              amount: formatAmount(carriedCents),
            })}
            calculation={amount}
            onShowBreakdown={onShowBreakdown}
          />
        ))}
      </Card>
    )
  );
}
