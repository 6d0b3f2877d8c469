import {
  httpsCallable,
  type Functions,
  type FunctionsError,
} from 'firebase/functions';
import type {
  CallAnswer,
  CallInput,
  CallName,
} from '../../domain/contracts/callables';
import { RefusalError, refusalSchema } from '../../domain/contracts/refusal';
import { SECOND_MS } from '../../domain/time/durations';

/** Long enough for a cold start on a poor connection. */
const TIMEOUT_MS = 30 * SECOND_MS;

export async function callServer<Name extends CallName>(
  functions: Functions,
  name: Name,
  input: CallInput<Name>,
): Promise<CallAnswer<Name>> {
  const send = httpsCallable<CallInput<Name>, CallAnswer<Name>>(
    functions,
    name,
    { timeout: TIMEOUT_MS },
  );
  try {
    return (await send(input)).data;
  } catch (error) {
    // Being offline and a server crash share a code; only a refusal has details.
    const refusal = refusalSchema.safeParse((error as FunctionsError).details);
    throw refusal.success ? new RefusalError(refusal.data) : error;
  }
}
