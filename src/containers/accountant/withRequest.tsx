import {useNavigation} from '@react-navigation/native';
import type {ComponentType} from 'react';
import type {AccountantRequest} from '../../../domain/accountant/accountantRequest';
import {useRecord} from '../../hooks/useRecords';
import {DeletedRequestScreen} from '../../screens/accountant/DeletedRequestScreen';

export interface RequestProps<Params = {requestId: string}> {
  request: AccountantRequest;
  params: Params;
}

/** Loads the route's request for `Container`. Another phone can delete it while the route is open. */
export function withRequest<Params extends {requestId: string}>(
  Container: ComponentType<RequestProps<Params>>,
) {
  return function RequestRoute({route}: {route: {params: Params}}) {
    const navigation = useNavigation();
    const request = useRecord('accountantRequests', route.params.requestId);
    return request ? (
      <Container request={request} params={route.params} />
    ) : (
      <DeletedRequestScreen onBack={navigation.goBack} />
    );
  };
}
