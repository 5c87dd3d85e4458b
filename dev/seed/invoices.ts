import {addDays, type IsoDate} from '../../domain/dates/isoDate';
import {DEFAULT_WITHHOLDING_TYPE} from '../../domain/invoices/withholding';
import type {Transaction} from '../../domain/transactions/transaction';
import type {SeededAccount} from './createAccount';
import {SAMPLE_CLIENTS} from './invoiceParties';
import {buildFeeLine, seedDraft, seedIssuer, seedSentInvoice} from './invoiceRecords';

/** An older invoice could add VAT or bollo to a deadline that `seedBusiness` has already paid. */
const MAX_AGE_DAYS = 42;
const PAYMENT_DAYS = 30;

function buildContent(clientName: string, date: IsoDate, description: string, feeCents: number) {
  const entry = Object.entries(SAMPLE_CLIENTS).find(([, {name}]) => name === clientName);
  if (!entry) {
    throw new Error(`SAMPLE_CLIENTS has no client named ${clientName}`);
  }
  const [clientId, client] = entry;
  return {
    clientId,
    client,
    date,
    dueDate: addDays(date, PAYMENT_DAYS),
    lines: [buildFeeLine(description, feeCents)],
    // The calculation ignores it under regime forfettario.
    withholdingRate: DEFAULT_WITHHOLDING_TYPE.rate,
  };
}

/** Returns the invoice that `income` pays exactly. */
function buildPaidContent({counterparty, date, amountCents, vatCents}: Transaction) {
  return {
    ...buildContent(counterparty, date, 'Servizi professionali', amountCents - vatCents),
    isBolloRecharged: false,
  };
}

/**
 * Adds an issuer, clients and invoices to a Premium account that `seedBusiness` has filled: a paid
 * invoice for each recent income, and an overdue, a delivered, a rejected and a draft one.
 */
export async function seedInvoices(account: SeededAccount): Promise<void> {
  const {today, getCollection, saveRecords} = account;
  const incomes = (await getCollection('transactions').listRecords()).filter(
    ({type}) => type === 'income',
  );
  const clients = Object.entries(SAMPLE_CLIENTS)
    .filter(([, {name}]) => incomes.some(income => income.counterparty === name))
    .map(([id, client]) => ({...client, id}));
  await Promise.all([seedIssuer(account), saveRecords('clients', clients)]);

  function buildOpenContent(
    clientIndex: number,
    ageDays: number,
    description: string,
    feeCents: number,
  ) {
    return buildContent(
      clients[clientIndex]?.name ?? '',
      addDays(today, -ageDays),
      description,
      feeCents,
    );
  }

  const rejected = buildOpenContent(0, 1, 'Progetto, seconda fase', 250_000);
  const sends: {content: ReturnType<typeof buildContent>; income?: Transaction}[] = [
    {content: buildOpenContent(1, 38, 'Workshop di due giornate', 120_000)},
    {content: buildOpenContent(2, 6, 'Progetto, prima fase', 185_000)},
    {content: {...rejected, client: {...rejected.client, sdiCode: 'REJECT1'}}},
    ...incomes
      .filter(income => income.date >= addDays(today, -MAX_AGE_DAYS))
      .map(income => ({content: buildPaidContent(income), income})),
  ];
  // Numbers must follow dates.
  sends.sort((left, right) => left.content.date.localeCompare(right.content.date));
  for (const {content, income} of sends) {
    const invoice = await seedSentInvoice(account, content);
    if (income) {
      await saveRecords('transactions', [{...income, invoiceId: invoice.id}]);
    }
  }
  await seedDraft(account, buildOpenContent(1, 0, 'Assistenza mensile', 60_000));
}
