import { expect, test } from '@playwright/test';

import { SEASON_RECORD_COUNT } from '../dev/sampleJournal';
import { openApp, type AppDriver } from './support/appDriver';

const MIDDLE_CELL_INDEX = 17;

async function swipeGrid({ page, findByRole }: AppDriver, distance: number): Promise<void> {
  const cell = await findByRole('radio', /2027/).nth(MIDDLE_CELL_INDEX).boundingBox();
  const x = cell!.x + cell!.width / 2;
  const y = cell!.y + cell!.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
  await page.mouse.up();
}

test('a swipe changes the month in both directions', async ({ page }) => {
  const app = await openApp(page);
  await app.openTab('Calendar');

  await swipeGrid(app, -120);
  await expect(app.findByRole('heading', 'Monday 1 February')).toBeVisible();
  await swipeGrid(app, 120);

  await expect(app.findByRole('heading', 'Thursday 21 January')).toBeVisible();
});

test('the layout is the same for months of four, five and six weeks', async ({ page }) => {
  const app = await openApp(page);
  await app.openTab('Calendar');
  const offsets = new Set<number>();

  for (const month of ['February', 'March', 'April', 'May']) {
    await app.pressButton('Next month');
    await expect(app.findText(`${month} 2027`)).toBeVisible();
    offsets.add((await app.findByRole('button', 'Add').boundingBox())!.y);
  }

  expect(offsets.size).toBe(1);
});

test('a planned training with a duration is logged in two taps from its day', async ({ page }) => {
  const app = await openApp(page, { recordCount: SEASON_RECORD_COUNT });
  await app.openTab('Calendar');

  await app.pressButton('Log it: Serve practice');
  await app.pressButton('Save');

  await expect(app.findByRole('button', /07:30.*Home.*45 min/)).toBeVisible();
  await expect(app.findText('Log it')).toHaveCount(0);
});
