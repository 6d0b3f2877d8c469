import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { version } from '../../package.json';
import { bundleRelease, compile, hasHermesc } from './releaseBundle';

/** Every setting gets a value that can be searched for. */
const SETTINGS = Object.fromEntries(
  Object.keys(parse(readFileSync('.env.example'))).map(name => [
    name,
    `value-of-${name}`,
  ]),
);

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

async function checkBundle(platform: string) {
  const { file, sources, code } = await bundleRelease(platform, SETTINGS);
  assert.ok(sources.includes('index.js'), 'The source map names no entry');
  assert.deepEqual(
    sources.filter(source => /^(dev|test|tools|server)[/\\]/.test(source)),
    [],
  );
  assert.deepEqual(
    Object.keys(SETTINGS).filter(name => code.includes(SETTINGS[name])),
    ['FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY', 'PRIVACY_POLICY_URL'],
  );
  assert.ok(
    code.includes(`APP_VERSION = "${version}"`),
    'The version is missing',
  );
  assert.ok(code.includes('.__workletHash = '), 'No worklet was compiled');

  const size = hasHermesc
    ? `${megabytes(await compile(file))} of Hermes bytecode`
    : 'not compiled, since there is no hermesc for this machine';
  console.log(`${platform}: ${sources.length} modules, ${size}`);
}

Promise.all(['android', 'ios'].map(checkBundle)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
