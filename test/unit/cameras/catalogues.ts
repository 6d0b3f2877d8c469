import { sourcesOf } from '../../../domain/cameras/cameraSources';
import { decideEdit } from '../../../domain/cameras/moderatorEdits';
import { planImport } from '../../../domain/cameras/planImport';
import { newCamera } from '../../../domain/checks/newCamera';
import { parseCameras } from '../../../tools/cameras/readCameraFile';

export const NOTHING_TO_DO = { additions: [], updates: [], gone: [] };

const listsIn = catalogue =>
  new Set(catalogue.flatMap(sourcesOf).map(({ list }) => list));

export const planFor = (text, catalogue) =>
  planImport(parseCameras(text), catalogue, `list-${listsIn(catalogue).size}`);

export const numbered = (cameras, after = 0) =>
  cameras.map((camera, index) => {
    const number = after + index + 1;
    return newCamera(camera, { id: `camera-${number}`, number, now: 0 });
  });

/** The catalogue after importing a file and retiring what has gone. */
export function imported(text, catalogue = []) {
  const { additions, updates, gone, listedElsewhere } = planFor(
    text,
    catalogue,
  );
  const changesTo = camera =>
    [...updates, ...gone, ...listedElsewhere].find(
      ({ stored }) => stored === camera,
    )?.changes;
  return [
    ...catalogue.map(camera => ({ ...camera, ...changesTo(camera) })),
    ...numbered(additions, catalogue.length),
  ];
}

export const edited = (stored, fields) => ({
  ...stored,
  ...decideEdit(stored, { ...stored, ...fields }),
});
