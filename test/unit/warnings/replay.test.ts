import { spawnSync } from 'node:child_process';
import { aFile } from '../../support/cameraCommand';

/** 80 km/h due north, near Sydney, for five minutes. */
const rows = Array.from(
  { length: 300 },
  (_, second) => `${100 + second},${(-34 + second / 5000).toFixed(4)},151`,
);
const track = aFile('track.csv', ['time,lat,lng', ...rows].join('\n'));
const checks = aFile(
  'checks.csv',
  `id,type,lat,lng,endLat,endLng,heading,speedLimit
van,mobile,-33.99,151,,,,
town,local,-33.985,151,,,,50
oncoming,fixed,-33.98,151,,,180,80
stretch,section,-33.97,151,-33.95,151,,80
broken,fixed,south,151,,,,80`,
);

const replay = (...args) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/replay/cli.ts', '--checks', checks, ...args],
    { encoding: 'utf8' },
  );

test('--json prints one event a line, and skipped rows go to standard error', () => {
  const { stdout, stderr, status } = replay('--track', track, '--json');
  const events = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(
    events.filter(({ event }) => /^(warning|sectionEnd)$/.test(event)),
  ).toMatchObject([
    {
      event: 'warning',
      time: 28,
      checkId: 'van',
      level: 'full',
      distanceM: 489,
    },
    { event: 'warning', time: 78, checkId: 'oncoming', level: 'quiet' },
    { event: 'warning', time: 128, checkId: 'stretch', level: 'full' },
    { event: 'sectionEnd', time: 250, checkId: 'stretch', averageKmh: 80.1 },
  ]);
  expect(stderr).toMatch(`${checks}: skipped line 6`);
  expect(stderr).toMatch(`${track}: never enters the Netherlands`);
  expect(status).toBe(0);
});

test('every sentence and tone is printed, also in a tunnel and at the border', () => {
  // 144 km/h due south from Tilburg into Belgium, without fixes from 60 to 120 s.
  const south = Array.from(
    { length: 300 },
    (_, second) => `${second},${51.54 - second * 0.00036},5.06`,
  );
  const { stdout } = replay(
    '--json',
    '--track',
    aFile('south.csv', ['time,lat,lng', ...south.toSpliced(60, 60)].join('\n')),
    '--checks',
    aFile('two.csv', 'lat,lng,speedLimit\n51.53,5.06,130\n51.505,5.06,100'),
  );
  const heard = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
    .filter(({ checkId }) => !checkId);
  expect(heard).toMatchObject([
    {
      event: 'speech',
      time: 16,
      text: 'Fixed camera in 500 metres. Limit 130. Too fast.',
    },
    { event: 'speeding', time: 23, overKmh: 14 },
    { event: 'tone', time: 23, tone: 'urgent' },
    {
      event: 'speech',
      time: 85,
      text: 'Fixed camera in about 500 metres. Limit 100.',
    },
    { event: 'speech', text: 'Outside the Netherlands. Warnings off.' },
  ]);
});

test('without it the events are in words, at the distance asked for', () => {
  const { stdout } = replay('--track', track, '--distance', '1000');
  expect(stdout).toMatch('6.0 s  mobile "van": full warning at 979 m');
  expect(stdout).toMatch('Fixes: 300. Checks: 4. Warnings: 3.');
});

test('a broken track gets its name, line and cause', () => {
  const broken = aFile('broken.csv', 'time,lat,lng\n0,52,5\nsoon,52,5');
  const { stdout, stderr, status } = replay('--track', broken, '--json');
  expect(stderr).toMatch(`${broken}: line 3: time "soon" is not`);
  expect([stdout, status]).toEqual(['', 1]);
});
