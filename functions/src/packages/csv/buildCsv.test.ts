import {buildCsv, formatAmountCell, formatInvoiceNumberCell} from './buildCsv';

function renderCell(text: string): string | undefined {
  return buildCsv({Testo: (row: string) => row}, [text]).split('\r\n')[1];
}

test('writes a byte order mark, semicolons and decimal commas', () => {
  const csv = buildCsv({Città: () => 'Forlì', Totale: formatAmountCell}, [123_456]);

  expect(csv).toBe('\ufeffCittà;Totale\r\nForlì;1234,56\r\n');
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '\t1', '=1+1\nnote'])(
  'turns the formula %j into text',
  formula => {
    expect(renderCell(formula)).toBe(`"'${formula}"`);
  },
);

test('keeps a negative amount a number', () => {
  expect(renderCell('-42,50')).toBe('-42,50');
});

test('quotes a cell that contains the delimiter or a quote', () => {
  expect(renderCell('Bar "Sport"; Roma')).toBe('"Bar ""Sport""; Roma"');
});

test('prefixes an invoice number that Excel would read as a date', () => {
  expect(formatInvoiceNumberCell('1/2026')).toBe('n. 1/2026');
});
