import { writeFileSync } from 'node:fs';
import type { ImportPlan } from '../../domain/cameras/planImport';
import { readCatalogue } from '../../server/cameras/catalogue';
import { runImport, surveyImport } from '../../server/cameras/importCameras';
import { OPERATOR } from '../../server/moderation/audit';
import { targetProject } from '../targetProject';
import { cameraCsv } from './cameraCsv';
import type { CameraFile } from './readCameraFile';
import { describePlan } from './wording';

export interface ImportOptions {
  dryRun: boolean;
  retireGone: boolean;
}

export async function importFile(
  { cameras, skipped }: CameraFile,
  { dryRun, retireGone }: ImportOptions,
): Promise<void> {
  const project = targetProject();
  const source = { cameras, skippedIds: skipped.flatMap(({ id }) => id ?? []) };
  const onPlan = (plan: ImportPlan) =>
    console.log(describePlan(plan, retireGone).join('\n'));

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
