import { randomUUID } from 'node:crypto';
import {
  planImport,
  type ImportPlan,
  type ImportSource,
} from '../../domain/cameras/planImport';
import { MAX_CAMERAS_PER_CALL } from '../../domain/contracts/moderatorCalls';
import type { ImportedCamera } from '../../domain/records/camera';
import { audit, OPERATOR, type Actor } from '../moderation/audit';
import { commit, type Writes } from '../store/commit';
import { addCameras, readCatalogue, readNumbering } from './catalogue';

/** So that a call lands whole or not at all. */
const CAMERAS_PER_COMMIT = MAX_CAMERAS_PER_CALL;

interface Order extends ImportSource {
  actor: Actor;
  retireGone?: boolean;
  onPlan?(plan: ImportPlan): void;
  onProgress?(written: number, total: number): void;
}

/** Works out what an import would do, and writes nothing. */
export async function surveyImport(source: ImportSource) {
  // Read first: a camera that is added meanwhile then shows as a newer number.
  const { last } = await readNumbering();
  const snapshots = await readCatalogue();
  const plan = planImport(source, [...snapshots.keys()], randomUUID());
  return { plan, snapshots, last };
}

type Survey = Awaited<ReturnType<typeof surveyImport>>;

/** The writes that are still to do, valid while `last` is the latest number. */
function workFrom({ plan, snapshots, last }: Survey, { retireGone }: Order) {
  const left = retireGone ? [...plan.gone, ...plan.listedElsewhere] : [];
  const updates = [...plan.updates, ...left].flatMap(({ stored, changes }) => {
    const read = snapshots.get(stored);
    return read ? { read, changes } : [];
  });
  return { additions: plan.additions, updates, last };
}

type Work = ReturnType<typeof workFrom>;

const sizeOf = ({ additions, updates }: Work) =>
  additions.length + updates.length;

/** Lists one commit's writes. Plans anew if others have changed the catalogue. */
async function writePart(writes: Writes, planned: Work | null, order: Order) {
  const numbering = await readNumbering();
  const work =
    planned?.last === numbering.last
      ? planned
      : workFrom(await surveyImport(order), order);
  const additions = work.additions.slice(0, CAMERAS_PER_COMMIT);
  const updates = work.updates.slice(0, CAMERAS_PER_COMMIT - additions.length);
  addCameras(writes, additions, numbering);
  updates.forEach(({ read, changes }) => writes.update(read, changes));

  const added = additions.length;
  const retired = updates.filter(({ changes }) => changes.isDelisted).length;
  const changed = updates.length - retired;
  if (sizeOf(work) > 0) {
    const detail = `+${added} ~${changed} −${retired}`;
    audit(writes, order.actor, {
      action: 'importCameras',
      targetId: '',
      detail,
    });
  }
  const rest: Work = {
    additions: work.additions.slice(added),
    updates: work.updates.slice(updates.length),
    last: work.last + added,
  };
  return { added, changed, retired, rest };
}

function commitPart(work: Work, order: Order) {
  let attempts = 0;
  return commit(writes => writePart(writes, attempts++ ? null : work, order));
}

/** Each commit leaves the catalogue whole, so an import can stop and run again. */
export async function runImport(order: Order) {
  const survey = await surveyImport(order);
  order.onPlan?.(survey.plan);

  let work = workFrom(survey, order);
  let [added, changed, retired] = [0, 0, 0];
  while (sizeOf(work) > 0) {
    const part = await commitPart(work, order);
    added += part.added;
    changed += part.changed;
    retired += part.retired;
    work = part.rest;
    const written = added + changed + retired;
    order.onProgress?.(written, written + sizeOf(work));
  }
  const unlisted = order.retireGone ? survey.plan.listedElsewhere.length : 0;
  const unchanged = order.cameras.length + unlisted - added - changed;
  return { added, changed, unchanged, retired };
}

export const importAsOperator = (cameras: ImportedCamera[]) =>
  runImport({ cameras, actor: OPERATOR });
