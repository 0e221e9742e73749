import { test } from '@playwright/test';

import { LANGUAGES, type Language } from '@/i18n/languages';

import { openApp } from './support/appDriver';
import { TOURS } from './tours';

const LOCALES: Record<Language, string> = { en: 'en-GB', ja: 'ja-JP', fr: 'fr-FR', de: 'de-DE' };
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 24 } },
  { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
];
/** Covers smooth scrolling and the layout passes of a virtualized list. */
const RENDER_DELAY_MS = 500;

for (const language of LANGUAGES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const { viewport, insets } of PHONES) {
      const variant = `${language}-${colorScheme}-${viewport.width}`;
      test.describe(variant, () => {
        test.use({ locale: LOCALES[language], colorScheme, viewport });
        for (const tour of TOURS) {
          test(tour.name, async ({ page, context }) => {
            const session = await context.newCDPSession(page);
            await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
            const app = await openApp(page, { ...tour, language });
            let stateCount = 0;
            await tour.visitStates(app, async (stateName) => {
              const number = String(++stateCount).padStart(2, '0');
              await page.waitForTimeout(RENDER_DELAY_MS);
              await page.getByRole('main').screenshot({
                path: `screenshots/${variant}/${tour.name}-${number}-${stateName}.png`,
              });
            });
          });
        }
      });
    }
  }
}
