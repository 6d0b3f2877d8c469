import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { fixesAlong } from '../../../dev/drives/fixesAlong';
import { withGaps, withPhoneNoise } from '../../../dev/drives/phoneNoise';
import { plantCheck, plantSection } from '../../../dev/drives/plantCheck';
import { seededRandom } from '../../../dev/drives/random';
import { randomRoad } from '../../../dev/drives/randomRoad';
import { placeOn } from '../../../dev/drives/route';
import { madeUpChecks } from '../../../dev/seed/madeUpChecks';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { HOUR_MS } from '../../../domain/time/durations';
import { MORNING } from '../../support/checks';
import { motorway } from '../../support/motorway';
import { outcomeOf, PROBES } from './probes';

const BINARY_FOLDER =
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? 'linux64-bin';
const HERMES = `node_modules/hermes-engine-cli/${BINARY_FOLDER}/hermes`;
const canRun = process.platform !== 'linux' || process.arch === 'x64';

function makeInput() {
  const random = seededRandom(5);
  const { route, kmhAt } = randomRoad(random, 'provincial', 12_000);
  const onTheWay = [1000, 3000, 5000, 7000, 9000].flatMap(metres => {
    const [camera, start, end] = [0, 500, 1500].map(furtherM =>
      placeOn(route, metres + furtherM),
    );
    return [
      plantCheck(`camera${metres}`, camera, { heading: camera.headingDeg }),
      plantSection(`section${metres}`, start, end, { nightSpeedLimit: 130 }),
    ];
  });
  return {
    now: MORNING,
    instants: Array.from(
      { length: 400 },
      (_, step) => MORNING + step * 23 * HOUR_MS,
    ),
    checks: madeUpChecks(200, { now: MORNING }),
    fixes: withGaps(
      withPhoneNoise(
        fixesAlong(route, { kmh: kmhAt, startAt: MORNING }),
        random,
      ),
      random,
    ),
    onTheWay,
    motorwayPack: [...motorway().bytes],
    roadPack: [
      ...buildNetwork([
        { name: 'Súdwesthoekerdyk', speedLimit: 80, points: route.vertices },
      ]).bytes,
    ],
  };
}

/** Loads every file of domain/, then prints each probe's outcome on a line. */
function entryFor(input) {
  const files = readdirSync('domain', {
    recursive: true,
    encoding: 'utf8',
  }).filter(file => file.endsWith('.ts'));
  return `
    globalThis.performance = { now: Date.now }; // React Native provides this.
    ${files.map(file => `require(${JSON.stringify(`../../domain/${file}`)});`).join('\n')}
    const { outcomeOf, PROBES } = require('../../test/unit/hermes/probes');
    const input = ${JSON.stringify(input)};
    for (const name of Object.keys(PROBES)) {
      try {
        print(outcomeOf(name, input));
      } catch (error) {
        print(JSON.stringify(error.stack));
      }
    }`;
}

function runOnHermes(input): string[] {
  mkdirSync('out/hermes', { recursive: true });
  writeFileSync('out/hermes/entry.js', entryFor(input));
  const options = [
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    '--entry-file=out/hermes/entry.js',
    '--bundle-output=out/hermes/domain.bundle',
  ];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...options],
    { env: { ...process.env, NODE_ENV: 'production' } },
  );
  return execFileSync(HERMES, ['-w', '-O', 'out/hermes/domain.bundle'], {
    encoding: 'utf8',
    maxBuffer: 1e8,
  }).split('\n');
}

if (canRun) {
  describe('on Hermes, bundled by Metro', () => {
    const input = makeInput();
    let lines;
    beforeAll(() => {
      lines = runOnHermes(input);
    }, 600_000);

    test.each(Object.keys(PROBES).map((name, line) => [name, line]))(
      'the rules for %s give what they give on Node',
      (name, line) => {
        const onNode = JSON.parse(outcomeOf(name, input));
        expect(onNode).not.toHaveLength(0);
        expect(JSON.parse(lines[line])).toEqual(onNode);
      },
    );
  });
} else {
  console.warn(
    `The domain rules were not run on Hermes: it has no Linux binary for ${process.arch}.`,
  );
  test.todo('run the domain rules on Hermes, on an x64 processor');
}
