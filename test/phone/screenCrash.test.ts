import { act, screen } from '@testing-library/react-native';
import { aCamera } from '../support/checks';
import { north } from '../support/road';
import { expectText, offlinePhone, startApp, tap, wait } from './wholeApp';

jest.mock('../../src/screens/settings/AboutScreen', () => ({
  AboutScreen() {
    throw new Error('A broken screen');
  },
}));

test('a screen that crashes shows a way back, and warnings go on', async () => {
  const { gps, audio } = await offlinePhone([aCamera()]);
  await startApp();
  await tap('Accept');
  await tap(/Allow location|Continue/);
  await tap(/Allow always|Continue/);
  await tap('Settings', 'tab');

  const logged = jest.spyOn(console, 'error').mockImplementation();
  await tap(/^About/);
  logged.mockRestore();
  expectText('This screen ran into a problem');

  for (let metres = -600; metres < -450; metres += 25) {
    act(() => gps.deliver({ ...north(metres), speed: 25, heading: 0 }));
    await wait();
  }
  expect(audio.heard).toEqual(['Fixed camera in 500 metres. Limit 100.']);
  expectText('Fixed camera');

  await tap('Back');
  expect(screen.queryByText('This screen ran into a problem')).toBeNull();
  expectText('Warning distance');
});
