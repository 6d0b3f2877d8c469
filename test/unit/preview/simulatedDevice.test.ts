import { NOTHING_GRANTED } from '../../../dev/hardware/chassis';
import { silentPushChannel } from '../../../dev/hardware/silentPushChannel';
import { createSimulatedDevice } from '../../../dev/hardware/simulatedDevice';
import { ON_THE_A2 } from '../../support/checks';

const WORDING = {
  id: 'a',
  channel: { id: 'background', name: 'b' },
  title: 'c',
  body: 'd',
} as const;

function watched(conditions = {}) {
  const phone = createSimulatedDevice(conditions);
  const [onFix, onTrouble] = [jest.fn(), jest.fn()];
  const stop = phone.device.position.watch('driving', onFix, onTrouble);
  return { ...phone, onFix, onTrouble, stop };
}

describe('the simulated device', () => {
  it('gives fixes only while they are watched', () => {
    const { emitFix, onFix, stop } = watched();
    emitFix(ON_THE_A2);
    stop();
    emitFix(ON_THE_A2);
    expect(onFix.mock.calls).toMatchObject([[ON_THE_A2]]);
  });

  it.each([
    [{ location: 'blocked' }, 'denied'],
    [{ gps: false }, 'unavailable'],
  ])('reports trouble instead of fixes with %j', (change, trouble) => {
    const { set, emitFix, onFix, onTrouble } = watched();
    set(change);
    emitFix(ON_THE_A2);
    expect(onFix).not.toHaveBeenCalled();
    expect(onTrouble.mock.calls).toEqual([[trouble]]);
  });

  it('needs "always", the opt-in and the service for fixes in the background', async () => {
    const { device, set, emitFix, killService } = watched({
      location: 'always',
    });
    await device.background.start(WORDING);
    set({ foreground: false });
    expect(emitFix(ON_THE_A2)).toBe(false);

    device.position.allowInBackground();
    expect(emitFix(ON_THE_A2)).toBe(true);

    set({ location: 'whileUsing' });
    expect(emitFix(ON_THE_A2)).toBe(false);

    set({ location: 'always' });
    killService();
    expect(emitFix(ON_THE_A2)).toBe(false);
    await expect(device.background.start(WORDING)).rejects.toThrow('visible');
  });

  it('offers "always" only after "while using"', async () => {
    const { permissions } = createSimulatedDevice(NOTHING_GRANTED).device;
    expect((await permissions.ask('always')).location).toBe('denied');
    expect((await permissions.ask('whileUsing')).location).toBe('whileUsing');
    expect((await permissions.ask('always')).location).toBe('always');
  });

  it('shows no second prompt once location is blocked', async () => {
    const { device, set, logged } = createSimulatedDevice({
      ...NOTHING_GRANTED,
      refusals: { whileUsing: 'blocked' },
    });
    await device.permissions.ask('whileUsing');
    set({ refusals: {} });
    expect((await device.permissions.ask('whileUsing')).location).toBe(
      'blocked',
    );
    expect(logged('asked')).toHaveLength(1);
  });

  it('tells an observer the present value and then only changes', () => {
    const { device, set } = createSimulatedDevice();
    const listener = jest.fn();
    device.observeOnline(listener);
    set({ rooted: true });
    set({ online: false });
    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  it('has no push token', async () => {
    expect(await silentPushChannel.register()).toBeNull();
  });
});
