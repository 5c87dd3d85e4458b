import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {buildDate, getIsoMonth, getYear, type IsoMonth} from '../../../domain/dates/isoDate';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import {capitalize} from '../../utils/capitalize';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Stack';
import {Touchable} from '../common/Touchable';

export interface MonthGridProps {
  selectedMonth: IsoMonth;
  /** The months that have transactions, oldest first. Each gets a dot. */
  activeMonths: readonly IsoMonth[];
  onSelect: (month: IsoMonth) => void;
}

export function MonthGrid({selectedMonth, activeMonths, onSelect}: MonthGridProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const currentMonth = getIsoMonth(useToday());
  const [year, setYear] = useState(getYear(selectedMonth));
  const years = [...activeMonths, currentMonth].map(getYear);
  const months = Array.from({length: 12}, (_, index) => getIsoMonth(buildDate(year, index + 1, 1)));
  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('transactions.list.previousYear')}
          disabled={year <= Math.min(...years)}
          onPress={() => setYear(year - 1)}
        />
        <AppText aria-live="polite" variant="section">
          {year}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('transactions.list.nextYear')}
          disabled={year >= Math.max(...years)}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <Row role="radiogroup" aria-label={String(year)} wrap>
        {months.map(month => {
          const isSelected = month === selectedMonth;
          const isActive = activeMonths.includes(month);
          return (
            <Touchable
              key={month}
              role="radio"
              aria-label={formatDate(month, 'monthYear')}
              aria-checked={isSelected}
              disabled={month > currentMonth && !isActive}
              style={[styles.month, isSelected && styles.selected]}
              onPress={() => onSelect(month)}>
              <AppText variant="bodyStrong" color={isSelected ? 'onTint' : 'text'}>
                {capitalize(formatDate(month, 'shortMonth'))}
              </AppText>
              {isActive && <View style={styles.dot} />}
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    month: {
      flexBasis: '21%',
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZE.control,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
    },
    selected: {borderColor: colors.progress, backgroundColor: colors.tint},
    dot: {
      position: 'absolute',
      bottom: 6,
      width: 4,
      height: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.progress,
    },
  }),
);
