import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {IsoMonth} from '../../../domain/dates/isoDate';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {capitalize} from '../../utils/capitalize';
import {HeaderTitleButton} from '../layout/HeaderTitleButton';
import {Sheet} from '../sheets/Sheet';
import {MonthGrid, type MonthGridProps} from './MonthGrid';

/** The header's title, which opens a sheet of months. */
export function MonthButton({onSelect, ...gridProps}: MonthGridProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const isNarrow = useIsNarrow();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('transactions.list.chooseMonth');

  function selectMonth(month: IsoMonth) {
    setIsOpen(false);
    onSelect(month);
  }

  return (
    <>
      <HeaderTitleButton
        title={capitalize(
          formatDate(gridProps.selectedMonth, isNarrow ? 'shortMonthYear' : 'monthYear'),
        )}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <MonthGrid {...gridProps} onSelect={selectMonth} />
      </Sheet>
    </>
  );
}
