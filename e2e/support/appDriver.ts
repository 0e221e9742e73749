import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';
import type { TabParamList } from '@/navigation/routes';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** A Thursday, so that the sample journal is the same in every run. */
const START_TIME = new Date('2027-01-21T12:00:00+01:00');

export interface AppDriver {
  page: Page;
  /** Translates into the language that the app runs in. */
  t: TFunction;
  /** The preview's controls, outside the app. */
  controls: Locator;
  /** A string must match the whole accessible name. */
  findByRole: (role: Role, name: Name) => Locator;
  findText: (text: Name) => Locator;
  /** These three act on the first match. */
  pressButton: (name: Name) => Promise<void>;
  selectOption: (name: Name) => Promise<void>;
  enterText: (label: Name, text: string) => Promise<void>;
  /** Presses a row or field, whose accessible name starts with its label. */
  pressRow: (label: string) => Promise<void>;
  openTab: (name: keyof TabParamList) => Promise<void>;
  /** Scrolls the topmost screen or sheet down by one viewport. */
  scrollDown: () => Promise<void>;
  /** Toggles a checkbox of the preview's controls. */
  toggleControl: (label: string) => Promise<void>;
}

export interface AppOptions {
  /** The size of the sample journal. 0 is a fresh install. */
  recordCount?: number;
  /** Must agree with the locale of the browser context. */
  language?: Language;
  /** Further parameters of the preview's address. */
  searchParams?: Record<string, string>;
  usesRealClock?: boolean;
}

export async function openApp(
  page: Page,
  { recordCount = 0, language = 'en', searchParams, usesRealClock }: AppOptions = {},
): Promise<AppDriver> {
  const { t } = createI18n(language);
  const phone = page.getByRole('main');
  const controls = page.getByRole('complementary');
  const findByRole: AppDriver['findByRole'] = (role, name) =>
    phone.getByRole(role, { name, exact: true });

  // On a phone, an uncaught error ends the app.
  page.on('pageerror', (error) => expect.soft(error.stack).toBeUndefined());
  if (!usesRealClock) {
    await page.clock.setSystemTime(START_TIME);
  }
  await page.goto(`/?${new URLSearchParams({ sample: String(recordCount), ...searchParams })}`);
  await expect(findByRole('tab', t('common.tabs.Home'))).toBeVisible({ timeout: 120_000 });

  return {
    page,
    t,
    controls,
    findByRole,
    findText: (text) =>
      phone
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .and(phone.locator(':not([aria-hidden="true"] *)')),
    pressButton: (name) => findByRole('button', name).first().click(),
    selectOption: (name) => findByRole('radio', name).first().click(),
    enterText: (label, text) => findByRole('textbox', label).first().fill(text),
    pressRow: (label) =>
      findByRole('button', new RegExp(`^${label}`))
        .first()
        .click(),
    openTab: (name) => findByRole('tab', t(`common.tabs.${name}`)).click(),
    scrollDown: () =>
      phone.evaluate((root) => {
        for (const element of root.querySelectorAll('div:not([aria-hidden="true"] *)')) {
          if (getComputedStyle(element).overflowY === 'auto') {
            element.scrollTop += element.clientHeight;
          }
        }
      }),
    // A real click would scroll the app out of the viewport.
    toggleControl: (label) => controls.getByLabel(label).dispatchEvent('click'),
  };
}
