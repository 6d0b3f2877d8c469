import { execFile } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

const HERMESC_FOLDER = { darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDER ?? 'linux64-bin'}/hermesc`;

/** React Native ships its Linux compiler for x64 only. */
export const hasHermesc = Boolean(HERMESC_FOLDER) || process.arch === 'x64';

/** Bundles with the options that Gradle and Xcode use for a release. */
export async function bundleRelease(platform: string, settings: object) {
  const file = `out/bundles/${platform}.js`;
  await mkdir(path.dirname(file), { recursive: true });
  await run(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    { env: { ...process.env, ...settings } },
  );
  const sourceMap = JSON.parse(await readFile(`${file}.map`, 'utf8'));
  const sources: string[] = sourceMap.sources.map(source =>
    path.relative('.', source),
  );
  return { file, sources, code: await readFile(file, 'utf8') };
}

/** Gives the size of the bytecode, which is what a phone gets. */
export async function compile(file: string): Promise<number> {
  await run(HERMESC, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    `${file}.hbc`,
    file,
  ]);
  return (await stat(`${file}.hbc`)).size;
}
