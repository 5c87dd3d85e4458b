import type {IsoDate} from '../../../domain/dates/isoDate';
import type {AppDriver} from './AppDriver';

export async function chooseOption(app: AppDriver, name: string) {
  await app.page.getByRole('radio', {name}).click();
}

/** Answers the steps before the opening figures, as a forfettario at 78% and 5% with an ISA. */
export async function enterTranslatorProfile(app: AppDriver, startDate: IsoDate) {
  await app.fillField('Partita IVA', '12345678903');
  await app.pickDate('Start date', startDate);
  await app.pressButton('Continue');
  await app.page.getByRole('searchbox').fill('transl');
  await app.pressButton(/^Translator/);
  await app.pressButton('Continue');
  await chooseOption(app, 'Yes, all three');
  await app.pressButton('Continue');
  await chooseOption(app, 'Gestione separata');
  await app.pressButton('Continue');
}
