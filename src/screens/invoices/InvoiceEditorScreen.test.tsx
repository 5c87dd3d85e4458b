import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {toClientDetails} from '../../../domain/invoices/clients';
import type {Invoice} from '../../../domain/invoices/invoice';
import {renderScreen} from '../../../test/app/renderScreen';
import {
  buildClientDetails,
  buildInvoice,
  buildInvoiceContext,
  buildLine,
  buildPersonDetails,
} from '../../../test/factories/invoices';
import {InvoiceEditorScreen} from './InvoiceEditorScreen';

async function renderEditor(overrides: Partial<Invoice> = {}, context = buildInvoiceContext()) {
  const props = {
    draft: buildInvoice(overrides),
    context,
    clients: [],
    isRegimeOutdated: false,
    onOpenTaxProfile: jest.fn(),
    onSaveDraft: jest.fn(),
    onSend: jest.fn(),
    onBack: jest.fn(),
  };
  await renderScreen(<InvoiceEditorScreen {...props} />);
  return props;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', {name}));
}

describe('InvoiceEditorScreen', () => {
  test('saves an incomplete draft', async () => {
    const {onSaveDraft} = await renderEditor({client: toClientDetails()});
    await userEvent.paste(screen.getByLabelText('Partita IVA'), '123');
    await pressButton('Save draft');
    expect(onSaveDraft.mock.calls).toMatchObject([[{client: {vatOrCf: '123'}}]]);
  });

  test('offers neither VAT nor ritenuta under regime forfettario', async () => {
    await renderEditor();
    expect(screen.queryByLabelText(/^(VAT|Ritenuta)/)).toBeNull();
  });

  test('deducts the ritenuta from the amount due under regime ordinario', async () => {
    await renderEditor({}, buildInvoiceContext({regime: 'ordinario'}));
    await fireEvent(screen.getByLabelText('Ritenuta d’acconto 20%'), 'valueChange', true);
    expect(screen.getAllByText('€1,020.00')).not.toHaveLength(0);
  });

  test('adds VAT when the regime changes while it is open', async () => {
    const props = await renderEditor();
    await screen.rerender(
      <InvoiceEditorScreen {...props} context={buildInvoiceContext({regime: 'ordinario'})} />,
    );
    expect(screen.getByText('VAT 22% on €1,000.00')).toBeOnTheScreen();
  });

  test('clears the codice destinatario error when a PEC is entered', async () => {
    await renderEditor({client: buildClientDetails({sdiCode: ''})});
    await pressButton('Send');
    await screen.findByText('Inserisci il codice destinatario oppure la PEC.');
    await userEvent.paste(screen.getByLabelText('PEC'), 'blu@pec.example.com');
    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  test('opens the fields of a collapsed client that has an error', async () => {
    await renderEditor({client: buildClientDetails({vatOrCf: '12345670017'})});
    await pressButton('Send');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Questo codice è il tuo/);
  });

  test('explains why a health service cannot be sent', async () => {
    await renderEditor({client: buildPersonDetails(), isHealthService: true});
    await pressButton('Send');
    expect(await screen.findByRole('alert')).toHaveTextContent(/prestazioni sanitarie/);
  });

  test('explains why a total of zero cannot be sent', async () => {
    await renderEditor({lines: [buildLine({unitCents: 0})]});
    await pressButton('Send');
    expect(await screen.findByRole('alert')).toHaveTextContent(/maggiore di zero/);
  });

  test('sends the lines that remain after a removal', async () => {
    const remainingLine = buildLine({description: 'Stampa', unitCents: 5000});
    const {onSend} = await renderEditor({lines: [buildLine(), remainingLine]});
    await pressButton('Remove item 1');
    await pressButton('Send');
    await waitFor(() => expect(onSend.mock.calls).toMatchObject([[{lines: [remainingLine]}]]));
  });
});
