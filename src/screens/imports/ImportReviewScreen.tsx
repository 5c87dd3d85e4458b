import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {Omissions} from '../../../domain/imports/plan/omissions';
import {listSimilarItems} from '../../../domain/imports/plan/reviewList';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {Row} from '../../components/common/Stack';
import {SearchBox} from '../../components/form/SearchBox';
import {ConfirmImportButton} from '../../components/imports/ConfirmImportButton';
import type {EditRequest, ImportReview} from '../../components/imports/ImportReview';
import {ItemSheets} from '../../components/imports/ItemSheets';
import {ReviewList} from '../../components/imports/ReviewList';
import {SelectionActions} from '../../components/imports/SelectionActions';
import {useItemSelection} from '../../components/imports/useItemSelection';
import {useVisibleItems} from '../../components/imports/useVisibleItems';
import {StackScreen} from '../../components/layout/StackScreen';
import {SIZE} from '../../styles/metrics';

interface Props {
  review: ImportReview;
  omissions: Omissions;
  confirmError: ErrorDetails | null;
  onShowOmissions: () => void;
  onConfirm: () => void;
  onClose: () => void;
}

export function ImportReviewScreen({
  review,
  omissions,
  confirmError,
  onShowOmissions,
  onConfirm,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const {preview} = review;
  const {visibleItems, filter, setFilter, query, setQuery} = useVisibleItems(review.items);
  const {selectedIds, toggleItem, selectItems, endSelection} = useItemSelection();
  const [request, setRequest] = useState<EditRequest | null>(null);
  const openItem = useCallback(
    (id: string) => setRequest({sheet: 'details', ids: new Set([id])}),
    [],
  );
  const isSearching = query !== null;
  const isAllSelected =
    visibleItems.length > 0 && visibleItems.every(({id}) => selectedIds?.has(id));

  // A change ends the selection, so that the next one cannot reach the same items by accident.
  const selectionReview: ImportReview = {
    ...review,
    setItems: items => {
      review.setItems(items);
      endSelection();
    },
  };

  const headerActions = selectedIds ? (
    <Button
      variant="link"
      label={t(isAllSelected ? 'imports.review.selectNone' : 'imports.review.selectAll')}
      onPress={() => selectItems(isAllSelected ? [] : visibleItems)}
    />
  ) : (
    <>
      {!isSearching && (
        <IconButton icon="search" label={t('imports.review.search')} onPress={() => setQuery('')} />
      )}
      <Button variant="link" label={t('imports.review.select')} onPress={() => selectItems([])} />
    </>
  );

  function goBack() {
    if (selectedIds) {
      endSelection();
    } else if (isSearching) {
      setQuery(null);
    } else {
      onClose();
    }
  }

  return (
    <StackScreen
      layout="fill"
      title={
        selectedIds
          ? t('imports.review.selected', {count: selectedIds.size})
          : t('imports.review.title')
      }
      backIcon={selectedIds || isSearching ? 'chevron-left' : 'x'}
      onBack={goBack}
      actions={<Row style={styles.actions}>{headerActions}</Row>}
      footer={
        selectedIds ? (
          <SelectionActions review={selectionReview} ids={selectedIds} onEdit={setRequest} />
        ) : (
          // Under search results, the button would seem to import only those.
          !isSearching && (
            <ConfirmImportButton
              preview={preview}
              error={confirmError}
              onEdit={setRequest}
              onConfirm={onConfirm}
            />
          )
        )
      }>
      {isSearching && (
        <View style={styles.search}>
          <SearchBox
            autoFocus
            label={t('imports.review.search')}
            query={query}
            onChange={setQuery}
          />
        </View>
      )}
      <ReviewList
        items={visibleItems}
        preview={preview}
        omissions={omissions}
        filter={filter}
        isSearching={isSearching}
        selectedIds={selectedIds}
        onFilterChange={setFilter}
        onShowOmissions={onShowOmissions}
        onOpenItem={openItem}
        onToggleItem={toggleItem}
      />
      <ItemSheets
        review={selectionReview}
        request={request}
        onRequestChange={setRequest}
        onSelectSimilar={item => selectItems(listSimilarItems(review.items, item))}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  actions: {paddingRight: 10},
  search: {paddingHorizontal: SIZE.gutter, paddingVertical: 2},
});
