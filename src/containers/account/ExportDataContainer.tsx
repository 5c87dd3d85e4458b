import {useEffect, useRef, useState} from 'react';
import {confirmExportContract, createExportContract} from '../../../domain/account/contracts';
import type {ExportProgress} from '../../components/account/ExportProgressCard';
import {useServices} from '../../contexts/ServicesContext';
import {useSession} from '../../contexts/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRecordsStore} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {ExportDataScreen} from '../../screens/account/ExportDataScreen';
import {ExportResultScreen, type DownloadedExport} from '../../screens/account/ExportResultScreen';
import {downloadParts} from './downloadParts';

export function ExportDataContainer({navigation}: RootScreenProps<'ExportData'>) {
  const {files, sharing} = useServices();
  const {userId, repository} = useSession();
  const unsentCount = useRecordsStore(state => state.outbox.length);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [download, setDownload] = useState<DownloadedExport | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const abortController = useRef<AbortController | null>(null);

  // Leaving the screen must not open the share sheet over another one.
  useEffect(() => () => abortController.current?.abort(), []);

  const share = useAsyncAction(async (paths: string[]) => {
    const result = await sharing.shareFiles(
      paths.map(path => ({path, mimeType: 'application/zip'})),
    );
    if (result === 'shared' && !isSaved) {
      await repository.callFunction(confirmExportContract, {});
      setIsSaved(true);
    }
  });

  const creation = useAsyncAction(async () => {
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    setProgress(null);
    const {parts, missingFileCount} = await repository.callFunction(createExportContract, {});
    // The files stay until the next export, because the receiving app can read them later.
    const outputDirectory = `${userId}/export`;
    await files.removeDirectory(outputDirectory);
    const result = await downloadParts(parts, {
      files,
      outputDirectory,
      signal,
      onProgress: setProgress,
    });
    if (!signal.aborted) {
      setDownload({...result, missingFileCount});
      await share.run(result.paths);
    }
  });

  return download ? (
    <ExportResultScreen
      download={download}
      isSaved={isSaved}
      isSharing={share.isRunning}
      error={share.error}
      onShare={() => share.run(download.paths)}
      onBack={navigation.goBack}
    />
  ) : (
    <ExportDataScreen
      unsentCount={unsentCount}
      isRunning={creation.isRunning}
      progress={progress}
      error={creation.error}
      onStart={creation.run}
      onBack={navigation.goBack}
    />
  );
}
