import { newPhone, settled, testOn } from './newPhone';

const LOCATION_SERVICE_TYPE = 8;
const onAndroid = testOn('android');

const notice = (title = 'Looking out') =>
  ({
    id: 'background',
    channel: { id: 'background', name: 'Background' },
    title,
    body: '',
  }) as const;

const finished = (step: Promise<unknown>) => Promise.all([step, settled(5000)]);

async function phoneWithService() {
  const phone = newPhone();
  const { background } = phone.device;
  phone.tray.isAllowed = true;
  await background.start(notice());
  expect(await background.isRunning()).toBe(true);
  await settled(5000);
  return { ...phone, background };
}

testOn('ios')('there is no service to show or to lose', async () => {
  const { background, tray } = await phoneWithService();
  await background.update(notice('Camera'));
  expect(tray).toMatchObject({ service: null, shown: new Map() });
});

onAndroid('the service runs from its start to its stop', async () => {
  const { background, tray } = await phoneWithService();
  expect(await background.isRunning()).toBe(true);
  await finished(background.stop());
  expect(await background.isRunning()).toBe(false);
  expect(tray).toMatchObject({ service: null, pendingTasks: 0 });
});

onAndroid(
  'starts and stops in quick succession end as the last one asks',
  async () => {
    const { background, tray } = await phoneWithService();
    void background.stop();
    await finished(background.start(notice()));
    expect(tray).toMatchObject({ service: expect.anything(), pendingTasks: 1 });

    await finished(background.stop());
    void background.start(notice());
    await finished(background.stop());
    expect(tray).toMatchObject({ service: null, pendingTasks: 0 });
  },
);

onAndroid(
  'starting again or updating only rewords the one location service',
  async () => {
    const { background, lifecycle, tray } = await phoneWithService();
    await finished(background.start(notice('Kijkt mee')));
    expect(tray.service.title).toBe('Kijkt mee');
    lifecycle.become('background');
    await finished(background.update(notice('Flitspaal')));
    expect(tray.pendingTasks).toBe(1);
    expect(tray.service).toMatchObject({
      title: 'Flitspaal',
      android: { foregroundServiceTypes: [LOCATION_SERVICE_TYPE] },
    });
  },
);

onAndroid(
  'a service that Android ended is known to be gone, and starts again without a crash',
  async () => {
    const { background, tray } = await phoneWithService();
    tray.endService();
    await finished(background.update(notice('Camera')));
    expect(await background.isRunning()).toBe(false);

    await finished(background.start(notice()));
    expect(await background.isRunning()).toBe(true);
    expect(tray.pendingTasks).toBe(1);
  },
);

for (const [how, hide] of Object.entries({
  'is swiped away': tray => tray.swipeServiceAway(),
  'is not allowed': tray => (tray.isAllowed = false),
  'has its channel blocked': tray => tray.blockedChannels.push('background'),
})) {
  onAndroid(
    `a service whose notification ${how} raises no false alarm`,
    async () => {
      const { background, tray } = await phoneWithService();
      await hide(tray);
      expect(await background.isRunning()).toBe(true);
      await finished(background.start(notice()));
      expect(tray).toMatchObject({
        service: expect.anything(),
        pendingTasks: 1,
      });
    },
  );
}

onAndroid(
  'a start out of sight is refused, and a later one works',
  async () => {
    const { device, lifecycle } = newPhone();
    lifecycle.become('background');
    await expect(device.background.start(notice())).rejects.toThrow('screen');
    expect(await device.background.isRunning()).toBe(false);

    lifecycle.become('active');
    await device.background.start(notice());
    expect(await device.background.isRunning()).toBe(true);
  },
);
