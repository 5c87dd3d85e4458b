import {screen} from '@testing-library/react-native';
import {reviewRequest} from '../../../domain/accountant/reviewRequest';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import {renderScreen} from '../../../test/app/renderScreen';
import {buildRequest, buildReviewSources} from '../../../test/factories/accountant';
import {buildIncome} from '../../../test/factories/tax';
import {RequestScreen} from './RequestScreen';

function renderRequest(syncState?: RecordSyncState) {
  const request = buildRequest();
  const sources = buildReviewSources({transactions: [buildIncome('2026-08-01', 100_00)]});
  return renderScreen(
    <RequestScreen
      request={request}
      review={reviewRequest(request, sources)}
      link={null}
      syncState={syncState}
      isPremium
      refresh={{refreshing: false, onRefresh: jest.fn()}}
      linkActions={{
        isCopying: false,
        error: null,
        onSend: jest.fn(),
        onCancelSend: jest.fn(),
        onCopy: jest.fn(),
        onRevoke: jest.fn(),
      }}
      menuActions={{onEdit: jest.fn(), onToggleClosed: jest.fn(), onDelete: jest.fn()}}
      refusalActions={{onRetry: jest.fn(), onDiscard: jest.fn()}}
      onOpenKind={jest.fn()}
      onOpenMissing={jest.fn()}
      onUpgrade={jest.fn()}
      onBack={jest.fn()}
    />,
  );
}

test('lets the user change the selection before sending', async () => {
  await renderRequest();

  expect(screen.getByRole('button', {name: /Transactions/})).toBeOnTheScreen();
});

test('locks the selection while a send is queued', async () => {
  await renderRequest({status: 'waiting', functionNames: ['createShare']});

  expect(screen.queryByRole('button', {name: /Transactions/})).toBeNull();
});

test('offers no way to cancel a queued revocation', async () => {
  await renderRequest({status: 'waiting', functionNames: ['revokeShare']});

  expect(screen.queryByRole('button', {name: 'Cancel send'})).toBeNull();
});
