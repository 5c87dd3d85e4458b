import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PlanItem} from '../../../domain/imports/plan/importPlan';
import type {Omissions} from '../../../domain/imports/plan/omissions';
import type {ImportPreview} from '../../../domain/imports/plan/previewImport';
import {REVIEW_FILTERS, type ReviewFilter} from '../../../domain/imports/plan/reviewList';
import {SIZE} from '../../styles/metrics';
import {SegmentedControl} from '../common/SegmentedControl';
import {Column} from '../common/Stack';
import {EmptyState} from '../feedback/EmptyState';
import {RecordList} from '../layout/RecordList';
import {PlanItemRow} from './PlanItemRow';
import {ReviewOverview} from './ReviewOverview';

interface HeaderProps {
  preview: ImportPreview;
  omissions: Omissions;
  filter: ReviewFilter;
  isSearching: boolean;
  onFilterChange: (filter: ReviewFilter) => void;
  onShowOmissions: () => void;
}

interface Props extends HeaderProps {
  items: readonly PlanItem[];
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onOpenItem: (itemId: string) => void;
  onToggleItem: (itemId: string) => void;
}

function ListHeaderView({filter, isSearching, onFilterChange, ...overviewProps}: HeaderProps) {
  const {t} = useTranslation();
  return (
    <Column gap={SIZE.cardGap} style={styles.header}>
      {!isSearching && <ReviewOverview {...overviewProps} />}
      <SegmentedControl
        options={REVIEW_FILTERS.map(value => ({
          value,
          label: t(`imports.review.filters.${value}`),
        }))}
        value={filter}
        onChange={onFilterChange}
      />
    </Column>
  );
}

const ListHeader = memo(ListHeaderView);

function ReviewListView({items, selectedIds, onOpenItem, onToggleItem, ...headerProps}: Props) {
  const {t} = useTranslation();
  const {preview, isSearching} = headerProps;
  return (
    <RecordList
      // A search starts at the top of its results.
      key={String(isSearching)}
      data={items}
      keyExtractor={({id}) => id}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<ListHeader {...headerProps} />}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('imports.review.noResults')}
          message={t('imports.review.noResultsMessage')}
        />
      }
      renderItem={({item}) => (
        <PlanItemRow
          item={item}
          usesRates={preview.idsUsingRates.has(item.id)}
          isSelected={selectedIds?.has(item.id)}
          onPress={selectedIds ? onToggleItem : onOpenItem}
          onLongPress={onToggleItem}
        />
      )}
    />
  );
}

/** Memoized, so that opening a sheet does not make the list measure its rows again. */
export const ReviewList = memo(ReviewListView);

const styles = StyleSheet.create({
  header: {paddingBottom: SIZE.cardGap},
});
