import {screen, userEvent} from '@testing-library/react-native';
import type {ComponentProps} from 'react';
import {getDeadlineDetails} from '../../../domain/calendar/deadlineDetails';
import type {TaxInput} from '../../../domain/tax/taxContext';
import {renderScreen} from '../../../test/app/renderScreen';
import {buildCreditInput} from '../../../test/factories/calendar';
import {buildPosition, buildSecondYearInput, getEntry, payEntry} from '../../../test/factories/tax';
import type {DeadlineSync} from '../../components/calendar/EntryRefusals';
import {DeadlineScreen} from './DeadlineScreen';

const JUNE = '2027-06-30';

function buildSync(states: DeadlineSync['states'] = new Map()): DeadlineSync {
  return {states, actions: {onRetry: jest.fn(), onDiscard: jest.fn()}};
}

function renderDeadline(
  input: TaxInput,
  entryId: string,
  props: Partial<ComponentProps<typeof DeadlineScreen>> = {},
) {
  const position = buildPosition(input);
  return renderScreen(
    <DeadlineScreen
      details={getDeadlineDetails(position, getEntry(position, entryId))}
      sync={buildSync()}
      practiceName={null}
      reminderPermission={{status: 'granted', onChange: jest.fn()}}
      onBack={jest.fn()}
      onShare={jest.fn()}
      onShowBreakdown={jest.fn()}
      onMarkPaid={jest.fn()}
      onUndoPayment={jest.fn()}
      onOverride={jest.fn()}
      onSplit={jest.fn()}
      onEdit={jest.fn()}
      onDelete={jest.fn()}
      {...props}
    />,
  );
}

test('shares the F24 as text', async () => {
  const onShare = jest.fn();
  await renderDeadline(buildSecondYearInput(), '2027-11-30', {onShare});

  await userEvent.press(screen.getByRole('button', {name: 'Share this F24'}));

  expect(onShare).toHaveBeenCalledWith(
    [
      'F24 · Second acconto · 30 November 2027',
      '',
      'SEZIONE ERARIO',
      'Income tax, second acconto 2027',
      'Codice tributo: 1791 · Year: 2027 · A debito: 780,00',
      '',
      'SEZIONE INPS',
      'INPS, second acconto 2027',
      'Causale: PXX · From: 01/2027 · To: 12/2027 · A debito: 3253,54',
      '',
      'F24 total: €4,033.54',
    ].join('\n'),
  );
});

test('warns that a bank cannot take an F24 with a credit', async () => {
  await renderDeadline(buildCreditInput(), JUNE);

  expect(screen.getByText('Your bank cannot take this one')).toBeOnTheScreen();
});

test('names the tax practice that prepares the F24', async () => {
  await renderDeadline(buildSecondYearInput(), JUNE, {practiceName: 'Studio Bianchi'});

  expect(screen.getByText(/Studio Bianchi prepares this F24/)).toBeOnTheScreen();
});

test('opens the breakdown of a paid total', async () => {
  const onShowBreakdown = jest.fn();
  await renderDeadline(payEntry(buildSecondYearInput(), JUNE), JUNE, {onShowBreakdown});

  await userEvent.press(screen.getByRole('button', {name: '€13,727.54'}));

  expect(onShowBreakdown).toHaveBeenCalledWith(expect.objectContaining({label: 'paidTotal'}));
});

test('undoes only the last of two payments', async () => {
  const onUndoPayment = jest.fn();
  const partialPayment = {amounts: {'2026-incomeTax-saldo': 1_000_00}, isFinal: false};
  const input = payEntry(payEntry(buildSecondYearInput(), JUNE, partialPayment), JUNE);
  await renderDeadline(input, JUNE, {onUndoPayment});

  await userEvent.press(screen.getByRole('button', {name: 'Undo payment'}));

  expect(onUndoPayment).toHaveBeenCalledWith(expect.objectContaining({id: 'payment-2027-06-30-2'}));
});

test('retries a payment that the server refused', async () => {
  const sync = buildSync(
    new Map([
      [
        'payment-2027-06-30-1',
        {status: 'refused', error: {code: 'invalidInput'}, functionNames: []},
      ],
    ]),
  );
  await renderDeadline(payEntry(buildSecondYearInput(), JUNE), JUNE, {sync});

  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(sync.actions.onRetry).toHaveBeenCalledWith('payment-2027-06-30-1');
});
