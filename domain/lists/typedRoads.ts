import { z } from 'zod';
import { roadNumberField } from '../records/fields';

export const TYPED_ROADS_MAX_LENGTH = 500;

/** A space parts two roads only after a digit: "n 201" is one, "a2 a4" two. */
const piecesOf = (typed: string) =>
  typed
    .replace(/(\d)\s*(?:(?:en|and)\s+)?(?=[ans][\s-]*\d)/gi, '$1,')
    .split(/[,;./+&\n]/)
    .map(piece => piece.trim())
    .filter(Boolean);

/** Any number of roads typed at once: "a2, n 201" gives A2 and N201. */
export const typedRoadsField = z
  .string()
  .max(TYPED_ROADS_MAX_LENGTH)
  .transform(piecesOf)
  .pipe(z.array(roadNumberField));

export const firstNonRoadIn = (typed: string) =>
  piecesOf(typed).find(piece => !roadNumberField.safeParse(piece).success);
