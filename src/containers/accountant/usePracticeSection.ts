import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {listQuarterPackages, type QuarterPackage} from '../../../domain/accountant/quarterPackages';
import {formatQuarter} from '../../components/accountant/formatQuarter';
import type {PracticeSectionProps} from '../../components/accountant/PracticeSection';
import {useRepository} from '../../contexts/SessionContext';
import {useToday} from '../../contexts/TodayContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsPremium, useRecordsStore, useSingleton} from '../../hooks/useRecords';
import {useSingletonRefusal} from '../../hooks/useSingletonRefusal';
import {buildShareRequests} from './shareRequests';
import {useReviewSources} from './useReviewSources';

export function usePracticeSection(): PracticeSectionProps {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {store, saveRecord, commitRequests} = useRepository();
  const today = useToday();
  const isPremium = useIsPremium();
  const practice = useSingleton('taxPractice');
  const requestTable = useRecordsStore(state => state.tables.accountantRequests);
  const sources = useReviewSources();

  const packages = useMemo(
    () =>
      listQuarterPackages({
        practice,
        storedRequestIds: [...requestTable.keys()],
        sources,
        today,
        getTitle: period => formatQuarter(t, period),
      }),
    [practice, requestTable, sources, today, t],
  );
  const reviewing = useAsyncAction(async ({request}: QuarterPackage) => {
    await saveRecord('accountantRequests', request);
    navigation.navigate('AccountantRequest', {requestId: request.id});
  });
  const sending = useAsyncAction(({request, review}: QuarterPackage) =>
    commitRequests(buildShareRequests(request, review.documentIds, store.getState().outbox)),
  );

  return {
    practice,
    packages: isPremium ? packages : [],
    error: sending.error ?? reviewing.error,
    refusal: useSingletonRefusal('taxPractice'),
    onOpenPractice: () => navigation.navigate('TaxPractice'),
    onReviewPackage: reviewing.run,
    onSendPackage: sending.run,
  };
}
