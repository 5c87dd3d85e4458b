import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  getInitialMonth,
  groupAllEntries,
  groupSelectedEntries,
  type EntryGroup,
  type MonthSelection,
} from '../../../domain/calendar/entryGroups';
import {getIsoMonth, type IsoDate} from '../../../domain/dates/isoDate';
import type {TaxPosition} from '../../../domain/tax/computeTaxPosition';
import {CalendarNotices} from '../../components/calendar/CalendarNotices';
import {EntryGroupCard} from '../../components/calendar/EntryGroupCard';
import type {DeadlineSync} from '../../components/calendar/EntryRefusals';
import {MonthCard} from '../../components/calendar/MonthCard';
import {ReminderRow} from '../../components/calendar/ReminderRow';
import type {ButtonAction} from '../../components/common/Button';
import {ListCard} from '../../components/common/Card';
import {ListRow} from '../../components/common/ListRow';
import {Column} from '../../components/common/Stack';
import {RecordList} from '../../components/layout/RecordList';
import {ListTabScreen} from '../../components/layout/TabScreen';
import {ScrollViewContext, useIsGuideOpen} from '../../contexts/GuideContext';
import {useToday} from '../../contexts/TodayContext';
import type {ReminderPermission} from '../../hooks/useReminderPermission';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';
import {SIZE} from '../../styles/metrics';

/** Keeps the guide's target mounted however far the list scrolls. */
const GUIDE_DRAW_DISTANCE = 10_000;

interface Props {
  sectionTabs: ReactNode;
  position: TaxPosition;
  sync: DeadlineSync;
  refresh: PullToRefresh;
  reminderPermission: ReminderPermission;
  onOpenEntry: (entryId: string) => void;
  onAddDeadline: (date?: IsoDate) => void;
  onAddIncome: () => void;
}

export function CalendarScreen({
  sectionTabs,
  position,
  sync,
  refresh,
  reminderPermission,
  onOpenEntry,
  onAddDeadline,
  onAddIncome,
}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const {calendar} = position;
  const [isList, setIsList] = useState(false);
  const [selection, setSelection] = useState<MonthSelection>(() => ({
    month: getInitialMonth(calendar, today),
    date: null,
  }));
  const isGuideOpen = useIsGuideOpen();
  const list = useRef<FlashListRef<EntryGroup>>(null);
  const getScrollView = useCallback(() => list.current?.getNativeScrollRef() ?? null, []);
  const groups = isList
    ? groupAllEntries(calendar, today)
    : groupSelectedEntries(calendar, today, selection);
  const firstEntries = groups.find(group => group.entries.length > 0)?.entries ?? [];
  const guideEntry = firstEntries.find(entry => entry.rows.length > 0) ?? firstEntries[0];

  function getFirstGroupAction(): ButtonAction | undefined {
    if (isList) {
      return {icon: 'calendar', label: t('calendar.showMonth'), onPress: () => setIsList(false)};
    }
    const month = getIsoMonth(today);
    return selection.month === month
      ? undefined
      : {label: t('calendar.showToday'), onPress: () => setSelection({month, date: null})};
  }

  const header = (
    <Column gap={SIZE.cardGap} style={styles.header}>
      <CalendarNotices position={position} onOpenEntry={onOpenEntry} onAddIncome={onAddIncome} />
      {!isList && (
        <MonthCard
          calendar={calendar}
          selection={selection}
          onSelect={setSelection}
          onShowList={() => setIsList(true)}
        />
      )}
    </Column>
  );

  const footer = (
    <Column style={styles.footer}>
      <ListCard>
        <ListRow
          icon="plus"
          title={t('calendar.custom.add')}
          subtitle={t('calendar.custom.addHint')}
          onPress={() => onAddDeadline()}
        />
        <ReminderRow {...reminderPermission} />
      </ListCard>
    </Column>
  );

  return (
    <ListTabScreen header={sectionTabs}>
      <ScrollViewContext value={getScrollView}>
        <RecordList
          {...refresh}
          ref={list}
          data={groups}
          drawDistance={isGuideOpen ? GUIDE_DRAW_DISTANCE : undefined}
          keyExtractor={({kind, period}) => `${kind}-${period}`}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          renderItem={({item, index}) => (
            <EntryGroupCard
              group={item}
              sync={sync}
              guideEntryId={guideEntry?.id}
              action={index === 0 ? getFirstGroupAction() : undefined}
              onOpenEntry={onOpenEntry}
              onAddDeadline={onAddDeadline}
            />
          )}
        />
      </ScrollViewContext>
    </ListTabScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: 8},
  footer: {paddingTop: SIZE.gutter},
});
