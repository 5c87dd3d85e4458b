import {expect, type Locator, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {PORTS} from '../../../dev/config';
import {TEST_PASSWORD} from '../../../dev/seed/createAccount';
import type {IsoDate} from '../../../domain/dates/isoDate';
import {getRomeEpochMs} from '../../../domain/dates/romeTime';
import type {common} from '../../../src/i18n/en/common';

const BACKEND_URL_PATTERN = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

/** The steps that many tests share, performed as a user performs them. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async open() {
    await this.page.goto('/app.html');
  }

  /** Sets the device clock to noon in Rome on `date`. Call it before opening the app. */
  async setDeviceDate(date: IsoDate) {
    await this.page.clock.setSystemTime(getRomeEpochMs(date, 12));
  }

  async openSignIn() {
    await this.open();
    await this.pressButton(this.t('common.skip'));
    await this.page.getByRole('tab', {name: this.t('auth.signIn.action')}).click();
  }

  async submitPassword({email}: {email: string}, password = TEST_PASSWORD) {
    await this.fillField(this.t('auth.email'), email);
    await this.fillField(this.t('auth.password'), password);
    await this.pressButton(this.t('auth.signIn.action'));
  }

  /** Opens the app and signs in to an account that has a tax profile. */
  async signIn(account: {email: string}) {
    await this.openSignIn();
    await this.submitPassword(account);
    await expect(this.getTabBar()).toBeVisible();
  }

  getTabBar(): Locator {
    return this.page.getByRole('tablist', {name: this.t('common.mainNavigation')});
  }

  async openTab(tab: keyof typeof common.tabs, section?: keyof typeof common.sections) {
    await this.getTabBar()
      .getByRole('tab', {name: this.t(`common.tabs.${tab}`)})
      .click();
    if (section) {
      await this.page
        .getByRole('tab', {name: this.t(`common.sections.${section}`)})
        .first()
        .click();
    }
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Presses the last match, which is the topmost one when a sheet covers a screen. */
  async pressButton(name: string | RegExp) {
    await this.getButton(name).last().click();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', {name: label, exact: true});
  }

  async fillField(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  async pickDate(label: string, date: IsoDate) {
    await this.page.getByRole('button', {name: `${label}: `}).click();
    await this.page.getByLabel('Date picker').last().fill(date);
    await this.pressButton(this.t('common.done'));
  }

  /** Finds text on the active screen. Screens below it stay mounted, hidden from screen readers. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  /** Airplane mode. The preview's own files stay reachable, as an installed app's do. */
  async goOffline() {
    await this.page.route(BACKEND_URL_PATTERN, route => route.abort('internetdisconnected'));
    await this.dispatchNetworkChange(false);
  }

  async goOnline() {
    await this.page.unroute(BACKEND_URL_PATTERN);
    await this.dispatchNetworkChange(true);
  }

  /** Answers every Firestore write as the security rules answer a forbidden one. */
  async refuseWrites() {
    await this.page.route(/documents:commit/, route =>
      route.fulfill({status: 403, json: {error: {code: 403, status: 'PERMISSION_DENIED'}}}),
    );
  }

  private async dispatchNetworkChange(isOnline: boolean) {
    await this.page.evaluate(value => {
      Object.defineProperty(navigator, 'onLine', {value, configurable: true});
      window.dispatchEvent(new Event(value ? 'online' : 'offline'));
    }, isOnline);
  }
}
