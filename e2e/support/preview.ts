import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

/** The page that `npm run dev` shows: the phone in its frame, and the panel with the watch. */
export class Preview {
  readonly phone: FrameLocator;
  readonly watch: Locator;
  /** The rows of the Matches tab that have a score. */
  readonly matchRows: Locator;

  private constructor(readonly page: Page) {
    this.phone = page.getByTitle('Phone', { exact: true }).contentFrame();
    this.watch = page.getByRole('group', { name: 'Watch screen' });
    this.matchRows = this.phone.getByRole('button', { name: /Energy score \d+/ });
  }

  static async open(page: Page, deviceName = 'first'): Promise<Preview> {
    await page.setViewportSize({ width: 1280, height: 904 });
    await page.goto(`/?device=${deviceName}`);
    return new Preview(page);
  }

  async pressPanelButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async pressWatchButton(name: string): Promise<void> {
    await this.watch.getByRole('button', { name, exact: true }).click();
  }

  async setCondition(name: string, isOn: boolean): Promise<void> {
    await this.page.getByRole('switch', { name }).setChecked(isOn);
  }

  async completeOnboarding(): Promise<void> {
    await this.phone.getByRole('textbox', { name: 'Your name' }).fill('Alex Moreno');
    await this.phone.getByRole('radio', { name: 'Male', exact: true }).click();
    for (const name of ['Continue', 'Not now', 'Let’s play']) {
      await this.phone.getByRole('button', { name }).click();
    }
  }

  /** Starts a match and waits until its 20 minutes have been replayed. */
  async playMatch(): Promise<void> {
    await this.pressPanelButton('600×');
    await this.pressWatchButton('Start');
    await expect(this.watch.getByRole('timer')).toHaveText('20:00');
  }

  async endMatch(): Promise<void> {
    await this.pressWatchButton('End');
    await this.pressWatchButton('End match');
  }
}
