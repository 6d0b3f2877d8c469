import { writeFile } from 'node:fs/promises';
import { expect, test as base, type Page } from '@playwright/test';
import { accessProblems } from '../../../dev/automation/accessProblems';
import { watchForFaults } from '../../../dev/automation/watchForFaults';
import { runDemo } from './runDemo';

const CAMERAS = `id,type,lat,lng,heading,speedLimit,roadNumber
first,fixed,52.0,5.085,180,80,A2
second,fixed,52.06,5.33,90,70,N225
`;

const TO_THE_SECOND = `<gpx><rte>
  <rtept lat="52.06" lon="5.321"/><rtept lat="52.06" lon="5.335"/>
</rte></gpx>`;

const test = base.extend<{ openDemo(...args: string[]): Promise<void> }>({
  async openDemo({ page, context }, provide) {
    let demo, address, faults;
    await provide(async (...args) => {
      demo = runDemo(...args);
      address = await demo.address();
      const { emulators } = await (await fetch(`${address}/demo`)).json();
      faults = watchForFaults(context, emulators);
      await page.goto(address);
      for (const name of ['Accept', 'Allow location', 'Allow always']) {
        await appIn(page).getByRole('button', { name }).click();
      }
    });
    await page.close();
    await demo.pressCtrlC();
    await expect(fetch(address)).rejects.toThrow();
    expect(faults).toEqual([]);
  },
});

const appIn = (page: Page) => page.frameLocator('iframe');

const spokenIn = (page: Page) =>
  page.getByRole('log').getByRole('article').filter({ hasText: 'Spoken' });

async function saved(name: string, text: string) {
  const path = test.info().outputPath(name);
  await writeFile(path, text);
  return path;
}

test.slow();

test('the demo imports a camera file, and its car is warned once', async ({
  page,
  openDemo,
}) => {
  await openDemo('--cameras', await saved('cameras.csv', CAMERAS));
  await expect(page.getByText('2 cameras from cameras.csv')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(appIn(page).getByText(/^\d\d:\d\dUpdated$/)).toBeVisible();
  await page.getByLabel('Fast forward').check();
  await expect(page.getByRole('button', { name: 'Drive' })).toBeVisible({
    timeout: 90_000,
  });
  await expect(spokenIn(page)).toHaveText([
    /Fixed camera in 500 metres. Limit 80/,
  ]);

  const track = page.locator('[type=file]');
  await track.setInputFiles(await saved('cut.gpx', '<gpx>\n<rte>'));
  await expect(page.getByRole('alert')).toContainText('cut.gpx: line 2');
  await page.getByLabel('Fast forward').uncheck();
  await page.getByLabel('Screen locked').check();
  await track.setInputFiles(await saved('track.gpx', TO_THE_SECOND));
  await expect(page.getByRole('region', { name: 'Lock screen' })).toContainText(
    'Limit 70',
    { timeout: 60_000 },
  );
  expect(await accessProblems(page)).toEqual([]);

  const lockScreen = page.getByRole('region', { name: 'Lock screen' });
  await lockScreen.getByRole('button', { name: 'Report here' }).click();
  await expect(lockScreen).toContainText('Place kept');
  await lockScreen.getByRole('button', { name: 'Stop' }).click();
  await expect(lockScreen.getByRole('button')).toHaveText([/Unlock/]);
});

test("the made-up demo gives a moderator's test login work to do", async ({
  page,
  openDemo,
}) => {
  await openDemo();
  await expect(
    page.getByText('made-up checks, none of them real'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'Moderator' }).click();

  const app = appIn(page);
  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: /^Moderation/ }).click();
  await expect(app.getByRole('button', { name: /^Keep/ })).toHaveCount(3);
});

test('the demo names a broken camera file and starts nothing', async () => {
  const path = await saved('broken.geojson', '{"features": [\n{"type": }');
  const { exitCode, output } = await runDemo('--cameras', path).ended;
  expect(exitCode).toBe(1);
  expect(output).toContain('broken.geojson: line 2');
  expect(output).not.toContain('emulators');
});
