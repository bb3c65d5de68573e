import type { Position } from '@pertinho/shared';
import { expect, test, type Page } from '@playwright/test';
import type { DeviceCall, PhoneSettings } from '../../dev/preview/previewControls';

const ANIMATION_DURATION_MS = 1_200;

/** The app on one simulated phone. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Screens lower in the navigation stack stay in the page, so only visible elements count. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getControl('button', name).click();
  }

  fillField(label: string | RegExp, text: string): Promise<void> {
    return this.getControl('textbox', label).fill(text);
  }

  expectText(text: string | RegExp, timeoutMs?: number): Promise<void> {
    return expect(this.getText(text)).toBeVisible({ timeout: timeoutMs });
  }

  updateSettings(changes: Partial<PhoneSettings>): Promise<void> {
    return this.page.evaluate(
      (state) => void window.pertinhoPreview.settings.setState(state),
      changes,
    );
  }

  setPosition(position: Position): Promise<void> {
    return this.page.evaluate((target) => window.pertinhoPreview.setPosition(target), position);
  }

  getMarkerPosition(): Promise<Position | null> {
    return this.page.evaluate(() => window.pertinhoPreview.getMarkerPosition());
  }

  listDeviceCalls(): Promise<DeviceCall[]> {
    return this.page.evaluate(() => window.pertinhoPreview.deviceLog.getState().calls);
  }

  /** Writes `screenshots/<width>-<language>/<name>.png` once the sheet and the camera have settled. */
  async captureScreen(name: string): Promise<void> {
    const directory = test.info().project.name.replace('screenshots-', '');
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }
}
