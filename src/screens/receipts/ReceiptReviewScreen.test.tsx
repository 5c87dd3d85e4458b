import {fireEvent, screen} from '@testing-library/react-native';
import type {ComponentProps} from 'react';
import {renderScreen} from '../../../test/app/renderScreen';
import {buildReceipt} from '../../../test/factories/receipts';
import {buildPosition, buildExpense} from '../../../test/factories/tax';
import {ReceiptReviewScreen} from './ReceiptReviewScreen';

jest.useFakeTimers();

const PARSED_RECEIPT = buildReceipt({
  status: 'review',
  parsedTotalCents: 28_50,
  parsedDate: '2026-10-14',
  parsedSupplier: 'Trattoria del Ponte',
});

function buildScreen(props: Partial<ComponentProps<typeof ReceiptReviewScreen>> = {}) {
  return (
    <ReceiptReviewScreen
      receipt={buildReceipt()}
      suggestedCategory={null}
      position={buildPosition({today: '2026-10-15'})}
      image={{uri: 'file:///photo.jpg', error: null, onRetry: jest.fn(), onEnlarge: jest.fn()}}
      syncState={undefined}
      transactions={[]}
      onSubmit={jest.fn()}
      onAttachTo={jest.fn()}
      onDiscard={jest.fn()}
      onBack={jest.fn()}
      {...props}
    />
  );
}

test('a late result fills only the fields that the user has not edited', async () => {
  renderScreen(buildScreen());
  fireEvent.changeText(screen.getByLabelText('Amount'), '30');
  screen.rerender(buildScreen({receipt: PARSED_RECEIPT}));
  expect(await screen.findByDisplayValue('Trattoria del Ponte')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('30');
});

test('failed recognition leaves a blank form below the photo, with an Italian message', async () => {
  renderScreen(buildScreen({receipt: buildReceipt({status: 'failed'})}));
  expect(await screen.findByRole('alert')).toHaveTextContent(/Inserisci i dati/);
  expect(screen.getByRole('button', {name: 'Enlarge photo'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('clears the capture day when recognition finds no date', async () => {
  renderScreen(buildScreen());
  screen.rerender(buildScreen({receipt: {...PARSED_RECEIPT, parsedDate: null}}));
  expect(await screen.findByText('Choose a date')).toBeOnTheScreen();
});

test('refuses to file a receipt whose date is unread', async () => {
  const onSubmit = jest.fn();
  renderScreen(buildScreen({receipt: {...PARSED_RECEIPT, parsedDate: null}, onSubmit}));
  fireEvent.press(screen.getByRole('button', {name: 'File expense'}));
  expect(await screen.findByText(/Scegli una data valida/)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('offers to attach the photo to an expense that already records it', async () => {
  const expense = buildExpense('2026-10-14', 28_50, {counterparty: 'Trattoria del Ponte'});
  const onAttachTo = jest.fn();
  renderScreen(buildScreen({receipt: PARSED_RECEIPT, transactions: [expense], onAttachTo}));
  fireEvent.press(await screen.findByRole('button', {name: 'Attach the photo to it'}));
  expect(onAttachTo).toHaveBeenCalledWith(expense);
});
