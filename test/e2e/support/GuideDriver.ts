import {expect, type Locator} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Rect} from '../../../domain/guide/guideGeometry';
import type {GuideTargetId} from '../../../domain/guide/guideSteps';
import type {AppDriver} from './AppDriver';

const RETRY_OPTIONS = {intervals: [100], timeout: 20_000};

function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function getCenter({x, y, width, height}: Rect): Rect {
  return {x: x + width / 2, y: y + height / 2, width: 0, height: 0};
}

/** Follows the guide as a user does, and checks at each control that the guide points at it. */
export class GuideDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly t: TFunction,
    private readonly onSpotlight?: (targetId: GuideTargetId) => Promise<void>,
  ) {}

  /** The card or the bar. */
  getPanel(): Locator {
    return this.app.page.getByRole('region', {name: this.t('guide.title')});
  }

  async open() {
    await this.app.pressButton(new RegExp(`^${this.t('guide.title')}`));
  }

  async exit() {
    await this.app.pressButton(this.t('guide.exitLabel'));
  }

  async skipSteps(stepCount: number) {
    for (let index = 0; index < stepCount; index++) {
      await this.app.pressButton(this.t('guide.skipLabel'));
    }
  }

  async returnToStep() {
    await this.app.pressButton(this.t('guide.returnToStepLabel'));
  }

  async expectPosition(stepNumber: number, stepCount: number) {
    await expect(this.getPanel()).toContainText(this.t('guide.position', {stepNumber, stepCount}));
  }

  async expectSpotlight(targetId: GuideTargetId, control: Locator) {
    await expect(this.getPanel()).toContainText(this.t(`guide.instructions.${targetId}`));
    await expect(async () => {
      const controlRect = (await control.boundingBox())!;
      const ringRect = await this.measureRing();
      const panelRect = (await this.getPanel().boundingBox())!;
      expect(hasOverlap(ringRect, getCenter(controlRect)), `ring on ${targetId}`).toBe(true);
      expect(hasOverlap(panelRect, controlRect), `panel over ${targetId}`).toBe(false);
    }).toPass(RETRY_OPTIONS);
    await expect(this.app.getButton(this.t('guide.exitLabel'))).toBeInViewport({ratio: 1});
    await this.onSpotlight?.(targetId);
  }

  async pressTarget(targetId: GuideTargetId, control: Locator) {
    await this.expectSpotlight(targetId, control);
    await control.click();
  }

  async openForm() {
    await this.pressTarget('addButton', this.app.getButton(this.t('home.add.action')));
    await this.pressTarget(
      'incomeChoice',
      this.app.page.getByRole('button', {name: this.t('home.add.incomeHint')}),
    );
  }

  async saveIncome(amount: string) {
    const field = this.app.getField(this.t('transactions.form.amount'));
    await this.expectSpotlight('incomeAmount', field);
    await field.fill(amount);
    await this.pressTarget('incomeSaveButton', this.app.getButton(this.t('common.save')));
  }

  getTaxFigure(): Locator {
    return this.app.getButton(new RegExp(`^${this.t('home.summary.taxAndInps')}: `));
  }

  async openBreakdown() {
    await this.pressTarget('taxFigure', this.getTaxFigure());
  }

  async openTerm() {
    await this.pressTarget('taxTerms', this.app.page.getByRole('dialog').getByRole('link').first());
  }

  async saveTransfer(amount: string) {
    await this.pressTarget('logTransferButton', this.app.getButton(this.t('setAside.logTransfer')));
    const field = this.app.getField(this.t('setAside.form.amount'));
    await this.expectSpotlight('transferAmount', field);
    await field.fill(amount);
    await this.pressTarget('transferSaveButton', this.app.getButton(this.t('common.save')));
  }

  async openTaxesTab() {
    const name = this.t('common.tabs.Taxes');
    await this.pressTarget('taxesTab', this.app.getTabBar().getByRole('tab', {name}));
  }

  async openSection(section: 'setAside' | 'calendar') {
    const name = this.t(`common.sections.${section}`);
    await this.pressTarget(`${section}Section`, this.app.page.getByRole('tab', {name}));
  }

  /** Presses the spotlit row. Which one that is depends on the date. */
  async openDeadline() {
    // The text of a row starts with its date badge, as in "30Nov".
    const rows = this.app.page.getByRole('button').filter({hasText: /^\d{1,2}\p{L}{3}/u});
    let rowIndex = -1;
    await expect(async () => {
      const ringCenter = getCenter(await this.measureRing());
      const rowRects = await Promise.all((await rows.all()).map(row => row.boundingBox()));
      rowIndex = rowRects.findIndex(rect => rect && Math.abs(getCenter(rect).y - ringCenter.y) < 1);
      expect(rowIndex).not.toBe(-1);
    }).toPass(RETRY_OPTIONS);
    await this.pressTarget('deadlineRow', rows.nth(rowIndex));
  }

  private async measureRing(): Promise<Rect> {
    return (await this.app.page.getByTestId('guide-spotlight').boundingBox())!;
  }
}
