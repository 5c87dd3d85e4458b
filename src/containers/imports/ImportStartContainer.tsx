import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {revertImportContract} from '../../../domain/imports/contracts';
import {compareText} from '../../../domain/lists/ordering';
import {showToast} from '../../components/feedback/toasts';
import {useOverlays} from '../../contexts/OverlayContext';
import {useServices} from '../../contexts/ServicesContext';
import {useRepository} from '../../contexts/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useIsOnline, useRecords} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {ImportStartScreen} from '../../screens/imports/ImportStartScreen';
import {readUploads} from './readUploads';

export function ImportStartContainer({navigation}: RootScreenProps<'Import'>) {
  const {t} = useTranslation();
  const {documentPicker} = useServices();
  const {requestConfirmation} = useOverlays();
  const repository = useRepository();
  const records = useRecords('imports');
  const pastImports = useMemo(
    () =>
      [...records].sort((left, right) => compareText(right.createdAt ?? '', left.createdAt ?? '')),
    [records],
  );
  const [revertedId, setRevertedId] = useState<string | null>(null);

  const picking = useAsyncAction(async () => {
    const documents = await documentPicker.pickDocuments({kind: 'import', allowsMultiple: true});
    if (documents.length > 0) {
      navigation.navigate('ImportFiles', {uploads: await readUploads(documents)});
    }
  });

  const undoing = useAsyncAction(async (importId: string) => {
    setRevertedId(importId);
    await repository.callFunction(revertImportContract, {importId});
    showToast(t('imports.history.undone'));
  });

  async function confirmUndo(importId: string) {
    const isConfirmed = await requestConfirmation({
      title: t('imports.history.undoTitle'),
      message: t('imports.history.undoMessage'),
      confirmLabel: t('imports.history.undoAction'),
      cancelLabel: t('imports.history.keepAction'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await undoing.run(importId);
    }
  }

  return (
    <ImportStartScreen
      pastImports={pastImports}
      isOnline={useIsOnline()}
      picking={picking}
      undoing={{...undoing, importId: revertedId}}
      refresh={usePullToRefresh()}
      onPick={picking.run}
      onUndo={confirmUndo}
      onBack={navigation.goBack}
    />
  );
}
