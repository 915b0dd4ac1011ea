import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'output', 'screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_HEIGHT = 3000;

/** Waits for fonts, and for the layout passes that follow a change of size or theme. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameCount = 0; frameCount < 6; frameCount += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** The height of the content that the frontmost scroll view hides. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const elements = [0.3, 0.5, 0.8].map(fraction =>
      document.elementFromPoint(innerWidth / 2, innerHeight * fraction),
    );
    let overflow = 0;
    for (let element of elements) {
      for (; element; element = element.parentElement) {
        if (/auto|scroll/.test(getComputedStyle(element).overflowY)) {
          overflow = Math.max(overflow, element.scrollHeight - element.clientHeight);
        }
      }
    }
    return overflow;
  });
}

export function getScreenshotPath(name: string): string {
  return path.join(OUTPUT_DIRECTORY, `${name}.png`);
}

export async function listSeriousViolations(
  page: Page,
  excludedSelector = '#system-bars',
): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .exclude(excludedSelector)
    .options({ resultTypes: ['violations'] })
    // Tab stops on scroll views are a need of desktop browsers that no phone has.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary}\n${node.html.slice(0, 300)}`),
    );
}

/** Writes `<name>-<scheme>-<width>.png`, heightened to include the content below the fold. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForLayout(page);
    const height = Math.min(viewport.height + (await measureOverflow(page)), MAX_HEIGHT);
    await page.setViewportSize({ ...viewport, height });

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      const fileName = `${name}-${colorScheme}-${viewport.width}`;
      await page.screenshot({ path: getScreenshotPath(fileName), animations: 'disabled' });
      if (viewport === VIEWPORTS.at(-1)) {
        expect.soft(await listSeriousViolations(page), `accessibility of ${fileName}`).toEqual([]);
      }
    }
    await page.setViewportSize(viewport);
  }
}
