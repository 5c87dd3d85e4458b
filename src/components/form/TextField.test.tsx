import {screen, userEvent} from '@testing-library/react-native';
import * as z from 'zod';
import {AppError} from '../../../domain/errors/AppError';
import {positiveAmountInputSchema} from '../../../domain/records/inputSchemas';
import {renderScreen} from '../../../test/app/renderScreen';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {SubmitButton} from './SubmitButton';
import {TextField} from './TextField';

const schema = z.object({amountCents: positiveAmountInputSchema});

function AmountForm({onSubmit}: {onSubmit: jest.Mock}) {
  const form = useSchemaForm({schema, defaultValues: {amountCents: ''}, onSubmit});
  return (
    <>
      <TextField control={form.control} name="amountCents" kind="amount" label="Amount" />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

async function submitAmount(text: string, onSubmit = jest.fn()) {
  renderScreen(<AmountForm onSubmit={onSubmit} />);
  await userEvent.paste(screen.getByLabelText('Amount'), text);
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  return onSubmit;
}

test('submits a typed amount as cents', async () => {
  expect(await submitAmount('1.234,56')).toHaveBeenCalledWith({amountCents: 123456});
});

test.each(['1.234', '1,234'])('shows that %s was read as thousands', async text => {
  await submitAmount(text);

  expect(screen.getByText('= €1,234.00')).toBeVisible();
});

test('shows an Italian error for an invalid amount', async () => {
  await submitAmount('12x');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Inserisci un importo valido/);
});

test('keeps the typed text when saving fails', async () => {
  await submitAmount('40', jest.fn().mockRejectedValue(new AppError('storageFailed', 'disk full')));

  await screen.findByText(/^Salvataggio non riuscito/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
});
