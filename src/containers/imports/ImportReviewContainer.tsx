import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import type {Upload} from '../../../domain/imports/contracts';
import {hasIdPrefix} from '../../../domain/imports/importIds';
import type {ParsedFile} from '../../../domain/imports/parsedFile';
import {buildImportPlan} from '../../../domain/imports/plan/buildImportPlan';
import {usesPaidDate} from '../../../domain/imports/plan/itemActions';
import {previewImport} from '../../../domain/imports/plan/previewImport';
import {useRepository} from '../../contexts/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import type {RootScreenProps} from '../../navigation/types';
import {EmptyImportScreen} from '../../screens/imports/EmptyImportScreen';
import {ImportProgressScreen} from '../../screens/imports/ImportProgressScreen';
import {ImportReviewScreen} from '../../screens/imports/ImportReviewScreen';
import {ImportSuccessScreen} from '../../screens/imports/ImportSuccessScreen';
import {PaidDatesScreen} from '../../screens/imports/PaidDatesScreen';
import {createImportCommitter} from './createImportCommitter';
import {useImportContext} from './useImportContext';

interface Props extends Pick<RootScreenProps<'ImportFiles'>, 'navigation'> {
  uploads: Upload[];
  files: ParsedFile[];
}

function waitForNextFrame(): Promise<unknown> {
  return new Promise(resolve => requestAnimationFrame(resolve));
}

export function ImportReviewContainer({uploads, files, navigation}: Props) {
  const repository = useRepository();
  const context = useImportContext();
  const [plan] = useState(() => buildImportPlan(files, context));
  const [items, setItems] = useState(plan.items);
  const [step, setStep] = useState<'paidDates' | 'review' | 'done'>(() =>
    plan.items.some(usesPaidDate) ? 'paidDates' : 'review',
  );
  const deferredItems = useDeferredValue(items);
  const preview = useMemo(() => previewImport(deferredItems, context), [deferredItems, context]);
  const review = {items, preview, setItems};
  const {failedFiles, skippedItems} = plan;
  const showOmissions = useCallback(
    () => navigation.navigate('ImportOmissions', {failedFiles, skippedItems}),
    [navigation, failedFiles, skippedItems],
  );

  const [commitItems] = useState(() => createImportCommitter(repository, uploads, context));
  const saving = useAsyncAction(async () => {
    // The progress screen appears before thousands of records are validated.
    await waitForNextFrame();
    await commitItems(items);
    setStep('done');
  });
  useDiscardGuard(items.length > 0 && step !== 'done' && !saving.isRunning);

  if (items.length === 0) {
    return <EmptyImportScreen omissions={plan} onClose={navigation.goBack} />;
  }
  if (saving.isRunning) {
    return <ImportProgressScreen phase="saving" />;
  }
  switch (step) {
    case 'paidDates':
      return (
        <PaidDatesScreen
          review={review}
          hasStatement={[...items, ...context.transactions].some(({id}) => hasIdPrefix(id, 'bank'))}
          onContinue={() => setStep('review')}
          onClose={navigation.goBack}
        />
      );
    case 'review':
      return (
        <ImportReviewScreen
          review={review}
          omissions={plan}
          confirmError={saving.error}
          onShowOmissions={showOmissions}
          onConfirm={saving.run}
          onClose={navigation.goBack}
        />
      );
    case 'done':
      return (
        <ImportSuccessScreen
          result={preview}
          onOpenSetAside={() =>
            navigation.navigate(
              'Tabs',
              {screen: 'Taxes', params: {section: 'setAside'}},
              {pop: true},
            )
          }
          onClose={navigation.goBack}
        />
      );
  }
}
