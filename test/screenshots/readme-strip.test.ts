import { writeFile } from 'node:fs/promises';

import { subDays } from 'date-fns/subDays';
import type { Browser } from 'playwright-core';
import { expect } from 'vitest';

import { buildDemoRecords } from '../../dev/demo/demo-records';
import { centres } from '../../server/src/database/schema/teams';
import { seedCentre } from '../../server/test/seeds';
import { signInWithChild, startAssessment } from '../browser/assessment-actions';
import { waitUntilSettled } from '../browser/capture-screenshot';
import { test } from '../browser/fixtures';

const OUTPUT_PATH = 'docs/screenshots.png';
const MAX_BYTE_COUNT = 500_000;
/** Tall enough for the whole of a red result. */
const VIEWPORT = { width: 360, height: 696 };
const CENTRES = [
  { name: 'Aywee HC III', lat: 2.79, services: ['outpatientCare'] },
  { name: 'Koro HC III', lat: 2.72, services: ['outpatientCare', 'supplementaryFeeding'] },
  { name: 'Gulu Hospital', lat: 2.95, services: ['inpatientCare'] },
];

/** Lays the PNG `frames` side by side on a transparent background. */
async function composeStrip(browser: Browser, frames: Buffer[]): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: 2000, height: 600 } });
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 16px }
      img { width: 288px; border: 4px solid #27231d; border-radius: 24px }
    </style>
    <main>
      ${frames.map((frame) => `<img src="data:image/png;base64,${frame.toString('base64')}">`).join('')}
    </main>`);
  return page.locator('main').screenshot({ omitBackground: true });
}

test('the strip in the README', async ({ browser, phone, server, staff, worker }) => {
  const frames: Buffer[] = [];
  async function captureFrame() {
    await waitUntilSettled(phone.page);
    frames.push(await phone.page.screenshot());
  }

  await phone.page.setViewportSize(VIEWPORT);
  await server.database.delete(centres);
  for (const centre of CENTRES)
    await seedCentre(server.database, { teamId: staff.team.id, ...centre });
  const records = buildDemoRecords(worker.id, 10, server.clock.now());
  await worker.client.push({
    child: records.child.map((child) => ({
      ...child,
      name: 'Opio Daniel',
      villageId: staff.village.id,
    })),
    assessment: records.assessment,
  });
  const history = [136, 138, 133, 127, 119].map((muacMm, index) => ({
    muacMm,
    takenAt: subDays(server.clock.now(), 30 * (5 - index)).toISOString(),
  }));
  const child = await signInWithChild(phone, worker, { history });
  await phone.sync();
  await captureFrame();

  await startAssessment(phone, child);
  await phone.tap('No', 'None of these', 'Take the photo', 'It fits exactly');
  await phone.getControl('Yes, that is right').waitFor();
  await captureFrame();
  await phone.tap('Yes, that is right', 'Save');
  await phone.getText('Next visit').waitFor();
  await captureFrame();
  await phone.tap('Refer');
  await phone.getControl('Save referral').waitFor();
  await captureFrame();
  await phone.navigate(`/children/${child.id}/growth`);
  await phone.getControl('Earlier visit').waitFor();
  await captureFrame();
  await phone.navigate(`/training/${server.content.modules[1].id}`);
  await phone.tap('Play lesson', 'Pause');
  await captureFrame();

  const strip = await composeStrip(browser, frames);
  await writeFile(OUTPUT_PATH, strip);
  expect(strip.byteLength).toBeLessThan(MAX_BYTE_COUNT);
});
