import { expect, test } from '@playwright/test';

import { openApp, type AppDriver } from './support/appDriver';

async function startSingles(app: AppDriver): Promise<void> {
  await app.pressButton('Add match');
  await app.findByRole('radiogroup', 'Opponent').getByRole('radio').first().click();
  await app.findByRole('textbox', 'Game 1, your points').click();
}

test('a 3-1 win against a recent opponent is saved from Home in 11 taps', async ({ page }) => {
  const app = await openApp(page, { recordCount: 100 });
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

  await startSingles(app);
  for (const key of ['11', '8', '9', '11', '5', '12', '10']) {
    await app.pressButton(key);
  }
  await app.pressButton('Save');

  expect(await tapCounter.jsonValue()).toEqual({ tapCount: 11 });
  await app.openTab('Log');
  await expect(app.findText('11–8 9–11 11–5 12–10')).toBeVisible();
});

test('a match typed on a hardware keyboard is there after a restart', async ({ page }) => {
  const app = await openApp(page, { recordCount: 100 });
  await startSingles(app);

  for (const score of ['11', '8', '9', '11', '11', '5', '12', '10']) {
    await page.keyboard.type(score);
    await page.keyboard.press('Tab');
  }
  await app.pressButton('Save');
  await app.openTab('Log');
  await page.reload();
  await app.openTab('Log');

  await expect(app.findText('11–8 9–11 11–5 12–10')).toBeVisible();
});

test('swiping a match in the Log asks before deleting it', async ({ page }) => {
  const app = await openApp(page, { recordCount: 100 });
  await app.openTab('Log');
  const row = (await app.findByRole('button', /vs /).first().boundingBox())!;

  await page.mouse.move(row.x + row.width - 10, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 40, row.y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(app.findByRole('dialog', 'Delete this match?')).toBeVisible();
  await app.pressButton('Cancel');
  await expect(app.findByRole('heading', 'Log')).toBeVisible();
});

test('the Log renders only the rows near the viewport', async ({ page }) => {
  const app = await openApp(page, { recordCount: 5000 });

  await app.openTab('Log');

  const rows = app.findByRole('button', /vs /);
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(30);
});

test('scrolling the Log reaches matches from months ago', async ({ page }) => {
  const app = await openApp(page, { recordCount: 5000 });
  await app.openTab('Log');
  await app.findByRole('button', /vs /).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(app.findByRole('heading', /September 2026/).first()).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
});

test('a match is shared as a PNG', async ({ page }) => {
  const app = await openApp(page, { recordCount: 100 });
  await app.openTab('Log');
  await app.pressButton(/vs /);
  await app.pressButton('Share');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Share image'),
  ]);

  const [firstChunk] = await (await download.createReadStream()).toArray();
  expect(firstChunk.toString('latin1', 1, 4)).toBe('PNG');
});
