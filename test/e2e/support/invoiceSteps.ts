import {expect} from '@playwright/test';
import type {TFunction} from 'i18next';
import {SAMPLE_CLIENTS, SAMPLE_ISSUER} from '../../../dev/seed/invoiceParties';
import type {ClientDetails} from '../../../domain/invoices/client';
import type {DisplayStatus} from '../../../domain/invoices/displayStatus';
import type {AppDriver} from './AppDriver';

const ADDRESS_FIELDS = ['street', 'city', 'postalCode', 'province'] as const;

/** Types an Italian business. Its `sdiCode` selects the outcome of the fake gateway. */
export async function fillClient(
  app: AppDriver,
  t: TFunction,
  overrides: Partial<ClientDetails> = {},
) {
  const client = {...SAMPLE_CLIENTS.officina, ...overrides};
  await app.fillField(t('invoices.fields.partitaIva'), client.vatOrCf);
  for (const field of ['name', 'sdiCode', ...ADDRESS_FIELDS] as const) {
    await app.fillField(t(`invoices.fields.${field}`), client[field]);
  }
}

/** Opens the editor from any tab, on either plan, and types a client and one line. */
export async function fillNewInvoice(
  app: AppDriver,
  t: TFunction,
  {price = '100', ...client}: Partial<ClientDetails> & {price?: string} = {},
) {
  await app.openTab('Invoices', 'invoices');
  await app
    .getButton(t('invoices.list.add'))
    .or(app.getButton(t('invoices.list.addDraft')))
    .click();
  await fillClient(app, t, client);
  await app.fillField(t('invoices.editor.description'), 'Brand identity');
  await app.fillField(t('invoices.editor.price'), price);
}

export async function fillIssuer(app: AppDriver, t: TFunction) {
  for (const field of [
    'firstName',
    'lastName',
    'codiceFiscale',
    ...ADDRESS_FIELDS,
    'iban',
  ] as const) {
    await app.fillField(t(`invoices.fields.${field}`), SAMPLE_ISSUER[field]);
  }
}

/** Sends from the editor of a Premium account that has no issuer yet. */
export async function sendFirstInvoice(app: AppDriver, t: TFunction) {
  await app.pressButton(t('invoices.editor.send'));
  await fillIssuer(app, t);
  await app.pressButton(t('common.continue'));
  await app.pressButton(t('invoices.preview.send'));
}

/** Sends from the editor of a Premium account that has an issuer. */
export async function sendInvoice(app: AppDriver, t: TFunction) {
  await app.pressButton(t('invoices.editor.send'));
  await app.pressButton(t('invoices.preview.send'));
}

/** Presses the first row, option or menu item whose name contains `text`. */
export async function pressRow(app: AppDriver, text: string) {
  await app.page.getByRole('button', {name: text}).first().click();
}

export async function chooseInvoiceAction(app: AppDriver, t: TFunction, label: string) {
  await app.pressButton(t('invoices.detail.actions'));
  await app.page.getByRole('dialog').getByRole('button', {name: label}).click();
}

export async function expectInvoiceStatus(app: AppDriver, t: TFunction, status: DisplayStatus) {
  const label = t(`invoices.statuses.${status}`);
  await expect(app.getText(new RegExp(`^${label}$`)).first()).toBeVisible({timeout: 30_000});
}
