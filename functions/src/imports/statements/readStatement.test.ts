import {columnMappingSchema, type StatementAnswers} from '../../../../domain/imports/statement';
import {buildXlsx} from '../../../../test/factories/importFiles';
import {createUsageMeter} from '../files/usageMeter';
import {readCsvGrid} from './readCsvGrid';
import {readStatement} from './readStatement';
import {readXlsxGrids} from './readXlsxGrids';

const HEADER = 'Data;Descrizione;Importo';

function readBytes(bytes: Buffer, answers: StatementAnswers = {}) {
  return readStatement([readCsvGrid(bytes)], answers, createUsageMeter());
}

function readLines(lines: string[], answers?: StatementAnswers) {
  return readBytes(Buffer.from(lines.join('\r\n')), answers);
}

describe('bank layouts', () => {
  // Each holds one booked row: a debit of €1,200.50 on 23 May 2026.
  const LINES_BY_LAYOUT = {
    'Intesa Sanpaolo operations': [
      'Data;Operazione;Dettagli;Conto o carta;Contabilizzazione;"Categoria ";Valuta;Importo',
      '23/05/2026;Bonifico;Affitto;Conto 1;CONTABILIZZATO;Casa;EUR;-1.200,50',
      '24/05/2026;Pagamento;Bar;Conto 1;NON CONTABILIZZATO;Varie;EUR;-3,00',
    ],
    'Intesa Sanpaolo movements': [
      'Data contabile;Data valuta;Descrizione;Accrediti;Addebiti;Descrizione estesa',
      ';;Saldo contabile iniziale in Euro;;5000.00;',
      '23.05.26;22.05.26;PAGAMENTO;;-1\ufffd200.50;Affitto',
      ';;;Operazioni non contabilizzate;;',
      ';Data;Descrizione;Accrediti;Addebiti;Descrizione estesa',
      ';24.05.26;PRENOTAZIONE;;-3.00;Bar',
    ],
    'Intesa Sanpaolo business': [
      'Data Contabile;Data Valuta;Dare;Avere;Causale ABI/Swift;Descrizione',
      '23/05/2026;22/05/2026;1200,50;;26;Affitto',
    ],
    'Intesa Sanpaolo card': [
      'Data contabile,Data operazione,Descrizione,Accrediti in valuta,Accrediti,Addebiti in valuta,Addebiti',
      '23/05/26,21/05/26,Hotel,,,1300.00,1200.50',
    ],
    UniCredit: [
      'Data Registrazione;Data valuta;Descrizione;Importo (EUR);',
      '23.05.2026;22.05.2026;Affitto;-1200,50;',
    ],
    'UniCredit business': [
      'Data;;Descrizione;EUR;Caus.',
      'Operaz.;Valuta;;;',
      '23/05/2026;22/05/2026;Affitto;-1.200,50;198',
    ],
    Fineco: [
      'Data_Operazione;Data_Valuta;Entrate;Uscite;Descrizione;Descrizione_Completa;Stato;Moneymap',
      '-;24/05/2026;;-3,00;Visa;Bar;Autorizzato;',
      '23/05/2026;22/05/2026;;-1200,50;Bonifico;Affitto;Contabilizzato;Casa',
      'Totale;;;-1203,50;;;;',
    ],
    'Fineco 2021': ['Data\tEntrate\tUscite\tDescrizione', '23.05.2026\t\t1200.5\tAffitto'],
    BancoPosta: [
      'Data Contabile;Data Valuta;Addebiti (euro);Accrediti (euro);Descrizione operazioni',
      '23/05/2026;22/05/2026;1.200,50;;Affitto',
    ],
    'BancoPosta 2018': [
      'Data;Valuta;Addebiti;Accrediti;Descrizione operazioni',
      '30/04/26;;;5.000,00;SALDO INIZIALE',
      '23/05/26;22/05/26;1.200,50;;Affitto',
    ],
    ING: [
      'DATA CONTABILE;DATA VALUTA;USCITE;ENTRATE;CAUSALE;DESCRIZIONE OPERAZIONE',
      '23/05/2026;22/05/2026;-1.200,50;;Bonifico;Affitto',
      '31/05/2026;;;+3.799,50;;Saldo finale\0\0\0',
    ],
    N26: [
      'Booking Date,Value Date,Partner Name,Type,Amount (EUR),Original Amount,Original Currency',
      '2026-05-23,2026-05-22,Hotel,Presentment,-1200.50,1300.00,USD',
    ],
    'N26 legacy': [
      'Data,Beneficiario,Numero conto,Tipo di transazione,Causale,Categoria,Importo (EUR),Importo (valuta estera),Tipo di valuta estera',
      '2026-05-23,Hotel,,Pagamento,,Viaggi,-1200.5,-1300.0,USD',
    ],
    Revolut: [
      'Tipo,Prodotto,Data di inizio,Data di completamento,Descrizione,Importo,Costo,Valuta,State,Saldo',
      'CARD,Attuale,2026-05-22 9:00:00,2026-05-23 6:11:59,Hotel,-1200,0.5,EUR,COMPLETATO,10',
      'CARD,Attuale,2026-05-24 9:00:00,,Bar,-3,0,EUR,IN SOSPESO,',
    ],
    'Revolut Business': [
      'Date started (UTC),Date completed (UTC),Description,Orig currency,Orig amount,Payment currency,Amount,Fee',
      '2026-05-22,2026-05-23,Hotel,USD,1300.00,EUR,-1200.00,-0.50',
    ],
    'Wise statement': [
      '"TransferWise ID",Date,"Date Time",Amount,Currency,Description,"Total fees","Transaction Type"',
      'TRANSFER-1,23-05-2026,"23-05-2026 13:43:54.496",-1200.50,EUR,Sent money,4.00,DEBIT',
    ],
    'Wise history': [
      'ID,Status,Direction,Created on,Finished on,Source fee amount,Source amount (after fees),Source currency',
      'T-1,COMPLETED,OUT,2026-05-22 10:00:00,2026-05-23 10:00:00,0.50,1200.00,EUR',
      'T-2,COMPLETED,NEUTRAL,2026-05-24 10:00:00,2026-05-24 10:00:00,0,50.00,EUR',
    ],
    Qonto: [
      'Status,Settlement date (UTC),Operation date (UTC),Total amount (incl. VAT),Currency,Counterparty name',
      'settled,2026-05-22 22:30:00,2026-05-21 08:00:00,-1200.50,EUR,Hotel',
    ],
    'Qonto in French': [
      'Statut;Date de la valeur (UTC);Montant total (TTC);Devise;Nom de la contrepartie',
      'Exécuté;23-05-2026 08:00:00;-1200,50;EUR;Hotel',
    ],
    Hype: [
      'Data operazione,Data contabile,Tipologia,Nome,Descrizione,Importo ( € ),Iban',
      '22/05/2026,23/05/2026,Pagamento,Hotel,Soggiorno,-1200.50,',
    ],
  };

  test.each(Object.entries(LINES_BY_LAYOUT))('reads %s', (_layout, lines) => {
    expect(readLines(lines)).toMatchObject({
      rows: [{date: '2026-05-23', amountCents: -120_050, currency: 'EUR'}],
    });
  });

  test('reads the date and number cells of a worksheet', async () => {
    const xlsx = buildXlsx([
      ['Data', 'Entrate', 'Uscite'],
      [{dateSerial: 46_165}, 150.62],
    ]);
    const grids = await readXlsxGrids(xlsx, createUsageMeter());

    expect(readStatement(grids, {}, createUsageMeter())).toMatchObject({
      rows: [{date: '2026-05-23', amountCents: 15_062}],
    });
  });
});

describe('saved forms of a CSV file', () => {
  const TEXT = `${HEADER}\n23/05/2026;Caffè, tè;-1,50\n24/05/2026;Bar;-2,00`;

  test.each([
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
    ['mixed line endings', Buffer.from(TEXT.replace('\n', '\r\n'))],
    ['title rows', Buffer.from('Estratto conto, maggio\n\n'.repeat(12) + TEXT)],
  ])('reads %s', (_form, bytes) => {
    expect(readBytes(bytes)).toMatchObject({
      rows: [{description: 'Caffè, tè', amountCents: -150}, {amountCents: -200}],
    });
  });

  test('reads the apostrophe and the euro sign of Windows-1252', () => {
    const text = 'Data;Descrizione;Importo\n23/05/2026;Bar dell\x92Orso;-1,50 \x80';

    expect(readBytes(Buffer.from(text, 'latin1'))).toMatchObject({
      rows: [{description: 'Bar dell’Orso', amountCents: -150, currency: 'EUR'}],
    });
  });

  test('refuses an unclosed quote, naming its row', () => {
    expect(() => readLines([HEADER, '23/05/2026;"Bar;-1,50', '24/05/2026;Bar;-2,00'])).toThrow(
      'row 2 has an unbalanced quote',
    );
  });
});

describe('skipped rows', () => {
  test.each([
    ['invalidDate', '31/02/2026;Bar;-1,50'],
    ['invalidAmount', '23/05/2026;Bar;#VALORE!'],
    ['zeroAmount', '23/05/2026;Bar;0,00'],
    ['extraCells', '23/05/2026;Fattura;12;-1,50'],
    ['balance', '31/05/2026;Saldo finale al 31/05/2026;900,00'],
    ['balance', '01/05/2026;Saldo iniziale del periodo;900,00'],
    ['notTransaction', 'Dati aggiornati alle 06:47;;'],
  ])('reports %s with the row number', (reason, line) => {
    expect(readLines([HEADER, '', '22/05/2026;Bar;-2,00', line])).toMatchObject({
      skippedRows: [{rowNumber: 4, reason}],
    });
  });

  test('skips a pending table with notes beside and below its title', () => {
    expect(
      readLines(['Operazioni non contabilizzate;;nota', ';;nota', HEADER, '23/05/2026;Bar;-1,50']),
    ).toMatchObject({
      skippedRows: [{reason: 'notBooked'}],
    });
  });

  test('keeps a payment whose description mentions a saldo', () => {
    expect(readLines([HEADER, '23/05/2026;Saldo finale fattura 12;900,00'])).toMatchObject({
      rows: [{amountCents: 90_000}],
    });
  });
});

describe('currency', () => {
  test.each([
    ['a column', ['Data;Importo;Valuta', '23/05/2026;-1,50;usd']],
    ['the header', ['Data;Importo (USD)', '23/05/2026;-1,50']],
    ['the amount', ['Data;Importo', '23/05/2026;-$1,50']],
    ['the preamble', ['Divisa conto: USD', 'Data;Importo', '23/05/2026;-1,50']],
  ])('is taken from %s', (_source, lines) => {
    expect(readLines(lines)).toMatchObject({rows: [{currency: 'USD'}]});
  });
});

describe('questions', () => {
  test('asks for the date order when no day exceeds 12', () => {
    expect(readLines([HEADER, '03/05/2026;Bar;-1,50'])).toMatchObject({
      question: {topic: 'dateOrder', readings: {dayFirst: '2026-05-03', monthFirst: '2026-03-05'}},
    });
  });

  test('asks for the date order when rows contradict each other', () => {
    expect(readLines([HEADER, '23/05/2026;Bar;-1,50', '05/24/2026;Bar;-1,50'])).toMatchObject({
      question: {topic: 'dateOrder'},
    });
  });

  test('applies the answered date order', () => {
    expect(readLines([HEADER, '03/05/2026;Bar;-1,50'], {dateOrder: 'monthFirst'})).toMatchObject({
      rows: [{date: '2026-03-05'}],
    });
  });

  test('infers the date order from another row', () => {
    expect(readLines([HEADER, '03/05/2026;Bar;-1,50', '03/25/2026;Bar;-1,50'])).toMatchObject({
      rows: [{date: '2026-03-05'}, {date: '2026-03-25'}],
    });
  });

  test('reads a dotted date day first', () => {
    expect(readLines([HEADER, '03.05.2026;Bar;-1,50'])).toMatchObject({
      rows: [{date: '2026-05-03'}],
    });
  });

  test('asks for the decimal separator of 1.250', () => {
    expect(readLines([HEADER, '23/05/2026;Bonifico;1.250'])).toMatchObject({
      question: {topic: 'decimalSeparator', readings: {comma: 125_000, point: 125}},
    });
  });

  test('applies the answered decimal separator', () => {
    const lines = [HEADER, '23/05/2026;Bonifico;1.250'];

    expect(readLines(lines, {decimalSeparator: 'comma'})).toMatchObject({
      rows: [{amountCents: 125_000}],
    });
  });

  test('asks for a column mapping when the titles are unknown', () => {
    expect(readLines(['Estratto conto', 'Giorno;Somma', '23/05/2026;-1,50'])).toMatchObject({
      question: {
        columns: [
          {title: 'Giorno', examples: ['23/05/2026']},
          {title: 'Somma', examples: ['-1,50']},
        ],
      },
    });
  });

  test.each([
    ['with', ['Giorno;Somma', '23/05/2026;-1,50']],
    ['without', ['23/05/2026;-1,50']],
  ])('applies a column mapping to a file %s a header', (_presence, lines) => {
    const columnMapping = columnMappingSchema.parse({date: 0, amount: 1});

    expect(readLines(lines, {columnMapping})).toMatchObject({
      rows: [{date: '2026-05-23', amountCents: -150}],
    });
  });
});

test('adds a refund’s transaction type to its description', () => {
  const lines = ['Type,Completed Date,Description,Amount', 'CARD_REFUND,2026-05-23,Zalando,19.90'];

  expect(readLines(lines)).toMatchObject({rows: [{description: 'Zalando · card refund'}]});
});
