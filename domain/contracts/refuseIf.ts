import { RefusalError, type Refusal } from './refusal';

export function refuseIf(refusal: Refusal | null): void {
  if (refusal) {
    throw new RefusalError(refusal);
  }
}
