import { lengthOf, type ChainMember } from '../../checks/chains';
import { limitAt } from '../../checks/limitAt';
import type { Check } from '../../records/check';
import type { Warning } from '../drive.types';
import type { Scene } from '../scene';
import type { Encounter } from '../warnings/encounter';
import { HALF_WIDTH_M } from './gate';
import { findPart } from './sectionIndex';
import { likelyRuns } from './sideBySide';
import type { Visit } from './visit';

// A chain is announced once. Its later parts warn only of another limit.

const chainsUnderWay = ({ runs, results }: Visit) =>
  [
    ...results,
    ...likelyRuns(runs).filter(
      run => run.standing !== 'found' || run.asideM <= HALF_WIDTH_M,
    ),
  ].map(({ part }) => part.chain);

function changesLimit(
  { check, before }: ChainMember,
  { runs }: Visit,
  now: number,
): boolean {
  const limit = limitAt(check, now);
  const enteredAt = ({ id }: Check) =>
    runs.find(run => run.part.check.id === id)?.began.now ?? now;
  return (
    limit !== null &&
    before.some(earlier => limitAt(earlier, enteredAt(earlier)) !== limit)
  );
}

/** The ids of the sections whose start is no news to the driver. */
export function silentJoins(
  visit: Visit,
  warned: readonly Encounter[],
  { nearby, now }: Scene,
): string[] {
  if (warned.length + visit.runs.length + visit.results.length === 0) {
    return [];
  }
  const chains = warned
    .flatMap(({ check }) => findPart(nearby.indexes, check.id)?.chain ?? [])
    .concat(chainsUnderWay(visit));
  return [...new Set(chains)]
    .flatMap(({ members }) => [...members.values()])
    .filter(member => !changesLimit(member, visit, now))
    .map(({ check }) => check.id)
    .filter(id => !warned.some(({ check }) => check.id === id));
}

/** What lies beyond a section's start; nothing for any other check. */
export function chainAhead(
  check: Check,
  visit: Visit,
  scene: Scene,
): Warning['chain'] {
  const part =
    check.type === 'section' && findPart(scene.nearby.indexes, check.id);
  return part
    ? {
        lengthM: lengthOf([part.check, ...part.onward]),
        isUnderWay: chainsUnderWay(visit).some(({ members }) =>
          members.has(check.id),
        ),
      }
    : undefined;
}
