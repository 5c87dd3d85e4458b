import {fireEvent, screen} from '@testing-library/react-native';
import type {Transaction} from '../../../domain/transactions/transaction';
import {renderScreen} from '../../../test/app/renderScreen';
import {buildExpense} from '../../../test/factories/tax';
import {TransactionListScreen} from './TransactionListScreen';

// FlashList lays its rows out on timers, which `findBy` queries then advance inside `act`.
jest.useFakeTimers();

function buildPurchase() {
  return buildExpense('2026-10-05', 12_50, {counterparty: 'Cartoleria'});
}

function renderList(transactions: Transaction[]) {
  const actions = {
    onOpen: jest.fn(),
    onDelete: jest.fn(),
    onRetry: jest.fn(),
    onDiscard: jest.fn(),
  };
  renderScreen(
    <TransactionListScreen
      transactions={transactions}
      syncStates={new Map()}
      invoiceNumbersById={new Map()}
      pendingReceipts={{...actions, receipts: [], syncStates: new Map()}}
      filters={{month: '2026-10', typeFilter: 'all', isSearching: false}}
      actions={actions}
      refresh={{refreshing: false, onRefresh: jest.fn()}}
      onChangeFilters={jest.fn()}
      onAdd={jest.fn()}
      onCapture={jest.fn()}
      onImport={jest.fn()}
    />,
  );
  return actions;
}

test('mounts only the visible rows of 10,000 transactions', async () => {
  renderList(Array.from({length: 10_000}, buildPurchase));
  expect((await screen.findAllByText('Cartoleria')).length).toBeLessThan(30);
});

test('offers deletion to screen readers without a swipe', async () => {
  const purchase = buildPurchase();
  const {onDelete} = renderList([purchase]);
  fireEvent(await screen.findByRole('button', {name: /Cartoleria/}), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  expect(onDelete).toHaveBeenCalledWith(purchase);
});
