import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import project from '../../package.json';

/** The Firebase CLI looks for these by name; all else goes into the bundle. */
const UNBUNDLED = ['firebase-admin', 'firebase-functions'] as const;

/** Makes `folder` a package that Cloud Functions can install and run. */
export async function buildFunctions(folder: string): Promise<void> {
  await build({
    entryPoints: ['server/index.ts'],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...UNBUNDLED],
  });
  const manifest = {
    name: `${project.name}-functions`,
    version: project.version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      UNBUNDLED.map(name => [name, project.devDependencies[name]]),
    ),
  };
  await writeFile(
    path.join(folder, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
}
