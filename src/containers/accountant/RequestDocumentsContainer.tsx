import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {hasDocumentKind, listMatchingDocuments} from '../../../domain/accountant/documents';
import {useRepository} from '../../contexts/SessionContext';
import type {RootParams} from '../../navigation/types';
import {RequestDocumentsScreen} from '../../screens/accountant/RequestDocumentsScreen';
import {useReviewSources} from './useReviewSources';
import {withRequest, type RequestProps} from './withRequest';

function RequestDocuments({request, params: {kind}}: RequestProps<RootParams['RequestDocuments']>) {
  const navigation = useNavigation();
  const repository = useRepository();
  const sources = useReviewSources();
  const documents = useMemo(
    () => listMatchingDocuments({...request, neededKinds: [kind]}, sources),
    [request, kind, sources],
  );

  async function saveExclusions(excludedIds: string[]) {
    const otherKindIds = request.excludedDocumentIds.filter(id => !hasDocumentKind(id, kind));
    const excludedDocumentIds = [...otherKindIds, ...excludedIds];
    await repository.saveRecord('accountantRequests', {...request, excludedDocumentIds});
    navigation.goBack();
  }

  return (
    <RequestDocumentsScreen
      kind={kind}
      documents={documents}
      initialExcludedIds={request.excludedDocumentIds.filter(id => hasDocumentKind(id, kind))}
      onSave={saveExclusions}
      onBack={navigation.goBack}
    />
  );
}

export const RequestDocumentsContainer = withRequest(RequestDocuments);
