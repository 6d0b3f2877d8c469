import { sampleRequested } from '../../../src/store/slices/driveSlice';
import { reportHere } from '../../../src/store/thunks/quickReportThunks';
import { aCamera, aMobileCheck } from '../../support/checks';
import { aSection, north } from '../../support/road';
import { startCar, wait } from './car';

/** Gives speech a length, and notes when each sentence and the music begin. */
function slowSpeech({ device: { loudspeaker } }: any, seconds: number) {
  const heard: string[] = [];
  loudspeaker.speak = async (text: string) => {
    heard.push(text);
    await new Promise<void>(resolve => setTimeout(resolve, seconds * 1000));
    heard.push('(ends)');
  };
  loudspeaker.hush = async () => heard.push('(music)');
  return heard;
}

test.each([
  ['en', 100, 500, 'Fixed camera in 500 metres. Limit 100.'],
  ['nl', 100, 500, 'Flitspaal over 500 meter. Maximaal 100.'],
  ['en', null, 300, 'Fixed camera in 300 metres.'],
  ['nl', 120, 1000, 'Flitspaal over 1 kilometer. Maximaal 120.'],
] as const)(
  'speaks once, in %s, with limit %s at %d m',
  async (language, speedLimit, warnDistanceM, text) => {
    const car = await startCar({
      language,
      checks: [aCamera({ speedLimit })],
      preferences: { warnDistanceM },
    });
    await car.driveTo(200);
    expect(car.logged('spoken')).toEqual([{ kind: 'spoken', text, language }]);
    expect(car.tones()).toEqual([]);
  },
);

test('speaks the night limit at night', async () => {
  jest.setSystemTime(Date.UTC(2027, 0, 11, 21));
  const car = await startCar({ checks: [aCamera({ nightSpeedLimit: 130 })] });
  await car.driveTo(0);
  expect(car.spoken()).toEqual(['Fixed camera in 500 metres. Limit 130.']);
});

test('with voice off, each type has its own tone', async () => {
  const car = await startCar({
    checks: [aCamera(), aMobileCheck(north(1000)), aSection(2000, 4000)],
    preferences: { voice: false },
  });
  await car.driveTo(4200);
  expect(car.tones()).toEqual(['fixed', 'mobile', 'section', 'done']);
  expect(car.spoken()).toEqual([]);
});

test('a check for other traffic makes no sound and no notification', async () => {
  const car = await startCar({
    checks: [aCamera({ ...north(0, -20), heading: 180 })],
  });
  await car.driveTo(-200);
  expect(car.see(state => state.drive.view.warnings)).toMatchObject([
    { level: 'quiet' },
  ]);
  expect(car.log).toEqual([]);
});

test('the cameras of one junction are announced once', async () => {
  const car = await startCar({
    checks: [aCamera(), aCamera({ id: 'second', ...north(60, 10) })],
  });
  await car.driveTo(200);
  expect(car.spoken()).toHaveLength(1);
});

test('Scenario 19: two checks are spoken nearest first, and music returns after the last', async () => {
  const car = await startCar({ checks: [] });
  const heard = slowSpeech(car, 3.5);
  await car.driveTo(-450);
  car.deliver([aCamera(north(40)), aMobileCheck()]);
  await car.driveTo(200);
  expect(heard).toEqual([
    'Mobile check in 400 metres.',
    '(ends)',
    'Fixed camera in 400 metres. Limit 100.',
    '(ends)',
    '(music)',
  ]);
});

test('a warning goes before remarks that wait, with its distance as it is by then', async () => {
  const car = await startCar({ checks: [aMobileCheck()] });
  const heard = slowSpeech(car, 5.5);
  await car.driveTo(-540);
  car.dispatch(sampleRequested());
  car.dispatch(sampleRequested());
  await car.driveTo(0);
  expect(heard.filter(line => !line.startsWith('('))).toEqual([
    'Fixed camera in 500 metres. Limit 80.',
    'Mobile check in 400 metres.',
    'Fixed camera in 500 metres. Limit 80.',
  ]);
});

test('a warning whose check was passed while it waited is dropped', async () => {
  const car = await startCar({ checks: [] });
  const heard = slowSpeech(car, 6);
  await car.driveTo(-120);
  car.deliver([aCamera(), aMobileCheck(north(20))]);
  await car.driveTo(400);
  expect(heard).toEqual([
    expect.stringMatching(/^Fixed camera/),
    '(ends)',
    '(music)',
  ]);
});

test('Scenario 20: without a speech engine, the tone plays', async () => {
  const car = await startCar({ checks: [aCamera()], speech: 'noVoice' });
  await car.driveTo(-470);
  expect(car.tones()).toEqual(['fixed']);
  expect(car.log.at(-1)).toEqual({ kind: 'hushed' });
});

test('Scenario 20: after speech that never ends, music returns and the next camera is heard at once', async () => {
  const car = await startCar({
    checks: [aMobileCheck(), aCamera(north(2000))],
    speech: 'neverEnds',
  });
  await car.driveTo(-250);
  expect(car.tones()).toEqual(['mobile']);
  expect(car.log.at(-1)).toEqual({ kind: 'hushed' });

  await car.driveTo(1510);
  expect(car.tones()).toEqual(['mobile', 'fixed']);
  await car.driveTo(2100);
  expect(car.tones()).toEqual(['mobile', 'fixed']);
  expect(car.log.at(-1)).toEqual({ kind: 'hushed' });
});

test('the queue outlives a loudspeaker on which every call hangs', async () => {
  const car = await startCar({
    checks: [aMobileCheck(), aCamera(north(2000))],
  });
  const { loudspeaker } = car.device;
  const working = { ...loudspeaker };
  const hang = () => new Promise(() => {});
  Object.assign(loudspeaker, { speak: hang, play: hang, hush: hang });
  await car.driveTo(500);
  Object.assign(loudspeaker, working);
  await car.driveTo(1600);
  expect(car.spoken()).toEqual(['Fixed camera in 500 metres. Limit 100.']);
});

test.each([
  [96, '', ['End of section control. Average 96.']],
  [
    110,
    ' Too fast.',
    [
      'Average too fast. Limit 100.',
      'End of section control. Average 110, over the limit of 100.',
    ],
  ],
])(
  'a section driven at %d ends with its result',
  async (kmh, verdict, later) => {
    const car = await startCar({ checks: [aSection(0, 3000)] });
    await car.driveTo(3200, kmh);
    expect(car.spoken()).toEqual([
      `Section control in 500 metres, for 3 kilometres. Limit 100.${verdict}`,
      ...later,
    ]);
  },
);

test('sections side by side are spoken once, with both limits', async () => {
  const parallel = aSection(0, 3000, {
    id: 'parallel',
    eastM: 17,
    speedLimit: 80,
  });
  const car = await startCar({ checks: [aSection(0, 3000), parallel] });
  await car.driveTo(3200, 78);
  expect(car.spoken()).toEqual([
    'Section control in 500 metres, for 3 kilometres. Limit 80 or 100.',
    'End of section control. Average 78.',
  ]);
});

test('a one-tap report is confirmed aloud', async () => {
  const car = await startCar({ checks: [], userId: 'driver' });
  await car.go(5, 100);
  const reporting = car.dispatch(reportHere());
  await wait(1);
  expect(await reporting).toBeNull();
  expect(car.spoken()).toEqual(['Check reported.']);
});
