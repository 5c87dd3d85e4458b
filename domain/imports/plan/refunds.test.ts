import {
  buildImportContext,
  buildInvoiceFile,
  buildReceivedDocument,
  buildRow,
  buildStatementFile,
  importFiles,
} from '../../../test/factories/imports';
import {buildImportPlan} from './buildImportPlan';
import {setRefund} from './itemActions';
import {buildImportChanges} from './previewImport';

function buildCreditFile(description: string) {
  return buildStatementFile([buildRow('2026-04-20', 122_00, {description})]);
}

test.each(['Rimborso POS Amazon', 'STORNO PAGAMENTO CARTA', 'Refund from Adobe'])(
  'imports "%s" as a negative expense',
  description => {
    expect(importFiles([buildCreditFile(description)]).transactions).toMatchObject([
      {type: 'expense', amountCents: -122_00},
    ]);
  },
);

test.each([
  'Rimborso IRPEF 2024',
  'RIMB. CREDITO IVA',
  'Bonifico da Agenzia delle Entrate per rimborso anno 2024',
  'INPS rimborso gestione separata',
  'Storno delega F24',
])('excludes "%s" as a tax refund', description => {
  expect(buildImportPlan([buildCreditFile(description)], buildImportContext()).items).toMatchObject(
    [{action: 'exclude', suggestion: {kind: 'taxRefund'}}],
  );
});

test('does not import the redemption of a bond', () => {
  expect(importFiles([buildCreditFile('Rimborso titoli BTP')]).transactions).toEqual([]);
});

test.each([
  'Rimborso spese trasferta',
  'Saldo fattura 7 e rimborso bollo',
  'Compenso e rimborso contributi',
  'Bonifico da Agenzia delle Entrate',
])('imports "%s" as income', description => {
  expect(importFiles([buildCreditFile(description)]).transactions).toMatchObject([
    {type: 'income', amountCents: 122_00},
  ]);
});

test.each([
  ['a refund when the same shop', 'Zalando', 'expense'],
  ['income when somebody else', 'Studio Giallo', 'income'],
])('treats a credit as %s was paid that amount before', (_case, description, type) => {
  const purchase = buildRow('2026-04-02', -122_00, {description: 'Zalando'});
  const context = importFiles([buildStatementFile([purchase])]);

  expect(importFiles([buildCreditFile(description)], context).transactions[1]).toMatchObject({
    type,
  });
});

test('counts a refund once when the supplier’s credit note is imported with it', () => {
  const creditNote = buildInvoiceFile(buildReceivedDocument({isCreditNote: true}));

  expect(importFiles([creditNote, buildCreditFile('Rimborso')]).transactions).toMatchObject([
    {amountCents: -122_00, vatCents: -22_00},
  ]);
});

test('turns a refund back into income when the user says so', () => {
  const context = buildImportContext();
  const {items} = buildImportPlan([buildCreditFile('Rimborso')], context);
  const changedItems = setRefund(items, new Set(items.map(({id}) => id)), false);

  expect(buildImportChanges(changedItems, context).transactions).toMatchObject([
    {type: 'income', category: 'services', amountCents: 122_00},
  ]);
});
