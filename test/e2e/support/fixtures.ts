import {expect, test as base} from '@playwright/test';
import type {TFunction} from 'i18next';
import {connectAdmin} from '../../../dev/backend/connectAdmin';
import type {AccountOptions, SeededAccount} from '../../../dev/seed/createAccount';
import {seedScenario, type ScenarioName} from '../../../dev/seed/scenarios';
import type {Locale} from '../../../domain/locale';
import {createI18n} from '../../../src/i18n/createI18n';
import {AppDriver} from './AppDriver';

interface TestFixtures {
  appLocale: Locale;
  /** Translates into the browser's language, for scripts that run in both languages. */
  t: TFunction;
  app: AppDriver;
  /** Creates a user of its own for the test. */
  seedAccount: (scenario: ScenarioName, options?: AccountOptions) => Promise<SeededAccount>;
}

export const test = base.extend<TestFixtures, {admin: ReturnType<typeof connectAdmin>}>({
  admin: [
    async ({}, provide) => {
      const admin = connectAdmin();
      await provide(admin);
      await admin.disconnect();
    },
    {scope: 'worker'},
  ],
  appLocale: ({locale}, provide) => provide(locale?.startsWith('it') ? 'it' : 'en'),
  t: ({appLocale}, provide) => provide(createI18n(appLocale).t),
  seedAccount: ({admin, appLocale}, provide) =>
    provide((scenario, options) => seedScenario(admin, scenario, {locale: appLocale, ...options})),
  app: async ({page, t}, provide) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));
    await provide(new AppDriver(page, t));
    expect(uncaughtErrors).toEqual([]);
  },
});

export {expect};
