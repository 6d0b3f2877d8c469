import { fireEvent, screen, act } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { aCamera, aMobileCheck, ON_THE_A2 } from '../support/checks';
import { expectText, offlinePhone, startApp, tap, wait } from './wholeApp';

const METRES_PER_DEGREE = 111_195;

test('a new driver looks around offline, and is warned with the screen off', async () => {
  const { gps, audio, lifecycle, system, tray } = await offlinePhone([
    aCamera(),
    aMobileCheck({ lng: 5.3, roadNumber: 'A12', direction: 'Arnhem' }),
  ]);
  async function driveNorth(fromM: number, toM: number) {
    for (let leftM = fromM; leftM > toM; leftM -= 25) {
      const lat = ON_THE_A2.lat - leftM / METRES_PER_DEGREE;
      act(() => gps.deliver({ ...ON_THE_A2, lat, speed: 25, heading: 0 }));
      await wait();
    }
  }

  await startApp();
  await tap('Accept');
  for (const allow of ['Allow location', 'Allow always']) {
    const offered = Platform.OS === 'ios' ? ['Continue'] : [allow, 'Not now'];
    expect(screen.getAllByRole('button')).toHaveLength(offered.length);
    await tap(offered[0]);
  }
  expect(
    Platform.OS === 'ios' ? gps.worksInBackground : tray.service,
  ).toBeTruthy();

  await tap('List', 'tab');
  await tap(/^Filter/);
  expectText('Road numbers');
  await tap('Close');
  await tap(/Arnhem/);
  await tap('Share');
  expect(system.shared).toEqual([
    expect.stringContaining('A12 direction Arnhem'),
  ]);
  await tap('Back');

  await tap('Map', 'tab');
  fireEvent.press(screen.getAllByText('Details')[0]);
  await wait();
  expectText('Check detail');
  await tap('Back');

  await tap('Settings', 'tab');
  for (const [row, text] of [
    [/^Suggestions/, 'Your message'],
    [/^Sign in/, 'Become a spotter'],
  ] as const) {
    await tap(row);
    expectText(text);
    await tap('Back');
  }

  await tap(/^About/);
  expectText('What leaves your phone');
  await tap(/^Privacy policy/);
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
  await tap('Back');

  await tap('Dashboard', 'tab');
  await driveNorth(740, 600);
  expect(system.isAwake).toBe(true);
  expect(audio.heard).toEqual([]);

  act(() => lifecycle.become('background'));
  await driveNorth(590, 440);
  expect(audio.heard).toEqual(['Fixed camera in 500 metres. Limit 100.']);
  expect([...tray.shown.values()]).toMatchObject([
    { title: expect.stringContaining('Fixed camera') },
  ]);
});
