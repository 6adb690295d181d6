import { getTranslator } from '../../src/i18n/i18n';
import { openPreview } from './preview';
import { test } from './test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_MS = 600;

const VARIANTS = {
  dark: { language: 'en', conditions: { colorScheme: 'dark' } },
  light: { language: 'en', conditions: { colorScheme: 'light' } },
  'de-320': {
    language: 'de',
    conditions: { colorScheme: 'light', locale: 'de-DE' },
    viewport: { width: 320, height: 640 },
  },
  ja: { language: 'ja', conditions: { colorScheme: 'dark', locale: 'ja-JP' } },
};

/**
 * Declares one screenshot per state and variant, saved as
 * `<screenName>-<state>-<variant>.png`. A state is `{ conditions, prepare }`:
 * the preview's URL parameters, and an async function of `{ page, t }` that
 * reaches the state from the Schedule.
 */
export function defineScreenshots(screenName, states) {
  for (const [stateName, { conditions, prepare }] of Object.entries(states)) {
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      const name = `${screenName}-${stateName}-${variantName}`;

      test(name, async ({ page }) => {
        if (variant.viewport) {
          await page.setViewportSize(variant.viewport);
        }
        await openPreview(page, { ...variant.conditions, ...conditions });
        await prepare?.({ page, t: getTranslator(variant.language) });
        // A phone has no pointer to hover over the last control pressed.
        await page.mouse.move(0, 0);
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
      });
    }
  }
}
