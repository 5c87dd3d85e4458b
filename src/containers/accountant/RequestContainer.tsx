import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {reviewRequest, type MissingReason} from '../../../domain/accountant/reviewRequest';
import {getShareLink} from '../../../domain/accountant/shareLink';
import {showErrorToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useOpenSubscription} from '../../hooks/useOpenSubscription';
import {usePolling} from '../../hooks/usePolling';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useIsPremium, useSyncStates} from '../../hooks/useRecords';
import {useRefusalActions} from '../../hooks/useRefusalActions';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import type {RootParams} from '../../navigation/types';
import {RequestScreen} from '../../screens/accountant/RequestScreen';
import {useLinkActions} from './useLinkActions';
import {useNowMs} from './useNowMs';
import {useReviewSources} from './useReviewSources';
import {withRequest, type RequestProps} from './withRequest';

const POLL_INTERVAL_MS = 15_000;

/** The tab on which the user resolves each kind of missing item. */
const MISSING_ITEM_TABS = {
  unfiledReceipt: {screen: 'Transactions'},
  unissuedInvoice: {screen: 'Invoices', params: {section: 'invoices'}},
  unpaidDeadline: {screen: 'Taxes', params: {section: 'calendar'}},
} satisfies Partial<Record<MissingReason, RootParams['Tabs']>>;

function RequestDetails({request}: RequestProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const repository = useRepository();
  const sources = useReviewSources();
  const review = useMemo(() => reviewRequest(request, sources), [request, sources]);
  const link = getShareLink(request, useNowMs());
  const deleteWithUndo = useUndoableDelete('accountantRequests', t('accountant.request.deleted'));
  const requestId = request.id;
  const isUnopened = link?.state === 'unopened';
  usePolling(() => repository.pullChanges(['accountantRequests']), POLL_INTERVAL_MS, isUnopened);

  function openMissingItems(reason: MissingReason) {
    if (reason === 'expenseWithoutReceipt') {
      navigation.navigate('MissingReceipts', {requestId});
    } else {
      navigation.navigate('Tabs', MISSING_ITEM_TABS[reason], {pop: true});
    }
  }

  function toggleClosed() {
    const closedAt = request.closedAt === null ? new Date().toISOString() : null;
    repository.saveRecord('accountantRequests', {...request, closedAt}).catch(showErrorToast);
  }

  function deleteRequest() {
    navigation.goBack();
    void deleteWithUndo(request);
  }

  return (
    <RequestScreen
      request={request}
      review={review}
      link={link}
      syncState={useSyncStates('accountantRequests').get(requestId)}
      isPremium={useIsPremium()}
      refresh={usePullToRefresh()}
      refusalActions={useRefusalActions('accountantRequests')}
      linkActions={useLinkActions(request, review.documentIds)}
      menuActions={{
        onEdit: () => navigation.navigate('AccountantRequestForm', {requestId}),
        onToggleClosed: toggleClosed,
        onDelete: deleteRequest,
      }}
      onOpenKind={kind => navigation.navigate('RequestDocuments', {requestId, kind})}
      onOpenMissing={openMissingItems}
      onUpgrade={useOpenSubscription()}
      onBack={navigation.goBack}
    />
  );
}

export const RequestContainer = withRequest(RequestDetails);
