import type {TFunction} from 'i18next';
import type {SeededAccount} from '../../../dev/seed/createAccount';
import type {AppDriver} from './AppDriver';

export function buildCsv(...rows: string[]): string {
  return ['Data;Descrizione;Importo', ...rows].join('\r\n');
}

/** Signs in on the account's `today`, and opens Import from the empty Home. */
export async function openImport(app: AppDriver, t: TFunction, account: SeededAccount) {
  await app.setDeviceDate(account.today);
  await app.signIn(account);
  await app.pressButton(t('home.empty.import'));
}

export async function pickFiles(
  app: AppDriver,
  t: TFunction,
  contentByName: Record<string, string | Buffer>,
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(t('imports.start.action'));
  const files = Object.entries(contentByName).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(files);
}
