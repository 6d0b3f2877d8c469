import { writeFileSync } from 'node:fs';
import { isTooManyToRetire } from '../../domain/cameras/goneCameras';
import type { ImportPlan } from '../../domain/cameras/planImport';
import { readCatalogue } from '../../server/cameras/catalogue';
import { runImport, surveyImport } from '../../server/cameras/importCameras';
import { readPublishedRoads } from '../../server/cameras/publishedRoads';
import { OPERATOR } from '../../server/moderation/audit';
import { publishAfterImport } from '../../server/store/checkPacks';
import { targetProject } from '../targetProject';
import { cameraCsv } from './cameraCsv';
import { withPublishedRoads, type CameraFile } from './readCameraFile';
import { describePlan, summariseFile } from './wording';

export interface ImportOptions {
  dryRun: boolean;
  retireGone: boolean;
  force: boolean;
}

function refuseMassRetirement({ gone, catalogueSize }: ImportPlan): void {
  if (isTooManyToRetire(gone.length, catalogueSize)) {
    throw new Error(
      `Stopped: this file would retire ${gone.length} of the ${catalogueSize} cameras. ` +
        'It may be cut short, or hold only one region. Nothing was written. ' +
        'If they really are gone, add --force.',
    );
  }
}

export async function importFile(
  read: CameraFile,
  { dryRun, retireGone, force }: ImportOptions,
): Promise<void> {
  const project = targetProject();
  const file = withPublishedRoads(read, await readPublishedRoads());
  const { cameras, skipped, unreadRows } = file;
  const source = { cameras, unreadRows };
  function onPlan(plan: ImportPlan): void {
    console.log(describePlan(plan, retireGone).join('\n'));
    if (retireGone && !force) {
      refuseMassRetirement(plan);
    }
  }

  console.log(summariseFile(file));
  console.log(`Comparing with ${project}…`);
  if (dryRun) {
    onPlan((await surveyImport(source)).plan);
    console.log('Dry run: nothing was written.');
    return;
  }
  const { added, changed, unchanged, retired } = await runImport({
    ...source,
    actor: OPERATOR,
    retireGone,
    onPlan,
    onProgress: (written, total) => console.log(`Wrote ${written} of ${total}`),
  });
  await publishAfterImport(added + changed + retired);
  console.log(
    `Done: ${added} added, ${changed} changed, ${unchanged} unchanged, ${retired} retired, ${skipped.length} skipped.`,
  );
}

export async function exportFile(path: string): Promise<void> {
  const project = targetProject();
  const { csv, count } = cameraCsv([...(await readCatalogue()).keys()]);
  writeFileSync(path, csv);
  console.log(`Exported the cameras of ${project} to ${path}: ${count}.`);
}
