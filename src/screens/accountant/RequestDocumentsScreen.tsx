import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DocumentKind} from '../../../domain/accountant/accountantRequest';
import type {RequestDocument} from '../../../domain/accountant/documents';
import {SelectableDocumentRow} from '../../components/accountant/DocumentRows';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Row} from '../../components/common/Stack';
import {TermText} from '../../components/common/TermText';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {RecordList} from '../../components/layout/RecordList';
import {StackScreen} from '../../components/layout/StackScreen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';

interface Props {
  kind: DocumentKind;
  documents: RequestDocument[];
  /** Only ids of `kind`. */
  initialExcludedIds: readonly string[];
  onSave: (excludedIds: string[]) => Promise<void>;
  onBack: () => void;
}

export function RequestDocumentsScreen({
  kind,
  documents,
  initialExcludedIds,
  onSave,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(
    () => new Set(initialExcludedIds),
  );
  const isUnchanged =
    excludedIds.size === initialExcludedIds.length &&
    initialExcludedIds.every(id => excludedIds.has(id));
  const runUnguarded = useDiscardGuard(!isUnchanged);
  const save = useAsyncAction(() => runUnguarded(() => onSave([...excludedIds])));

  const setSelected = useCallback((documentId: string, isSelected: boolean) => {
    setExcludedIds(
      ids => new Set(isSelected ? [...ids].filter(id => id !== documentId) : [...ids, documentId]),
    );
  }, []);

  const selectedCount = documents.filter(({id}) => !excludedIds.has(id)).length;
  const isAllSelected = selectedCount === documents.length;
  const listHeader = (
    <Row justify="space-between" wrap>
      <AppText variant="detailStrong" color="secondary">
        {t('accountant.request.selectedCount', {selectedCount, matchingCount: documents.length})}
      </AppText>
      <Button
        variant="link"
        label={t(isAllSelected ? 'accountant.selection.none' : 'accountant.selection.all')}
        onPress={() => setExcludedIds(new Set(isAllSelected ? documents.map(({id}) => id) : []))}
      />
    </Row>
  );
  const footer = (
    <>
      <ErrorMessage error={save.error} />
      <Button label={t('common.done')} isLoading={save.isRunning} onPress={save.run} />
    </>
  );
  return (
    <StackScreen
      layout="fill"
      title={
        <TermText role="heading" variant="heading">
          {t(`accountant.kinds.${kind}.name`)}
        </TermText>
      }
      footer={footer}
      onBack={onBack}>
      <RecordList
        data={documents}
        keyExtractor={item => item.id}
        ListHeaderComponent={listHeader}
        renderItem={({item}) => (
          <SelectableDocumentRow
            item={item}
            isSelected={!excludedIds.has(item.id)}
            onChange={setSelected}
          />
        )}
      />
    </StackScreen>
  );
}
