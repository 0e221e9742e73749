import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openApp } from './support/appDriver';
import { TOURS } from './tours';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });
    for (const tour of TOURS) {
      test(`the ${tour.name} screens have no serious accessibility violation`, async ({ page }) => {
        const findings: string[] = [];
        await tour.visitStates(await openApp(page, tour), async (stateName) => {
          const { violations } = await new AxeBuilder({ page })
            .include('main')
            .setLegacyMode()
            .analyze();
          for (const { id, impact, nodes } of violations) {
            if (impact === 'serious' || impact === 'critical') {
              findings.push(`${stateName}: ${id}: ${nodes[0]?.failureSummary} ${nodes[0]?.html}`);
            }
          }
        });
        expect(findings).toEqual([]);
      });
    }
  });
}

for (const tour of TOURS.filter(({ searchParams }) => !searchParams?.server)) {
  test(`with sync off, the ${tour.name} screens make no request beyond the preview`, async ({
    page,
    baseURL,
  }) => {
    const origins = new Set<string>();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await tour.visitStates(await openApp(page, tour), () => page.waitForLoadState());
    expect([...origins]).toEqual([new URL(baseURL!).origin]);
  });
}
