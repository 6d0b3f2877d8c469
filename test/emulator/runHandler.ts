import type {
  CallableFunction,
  CallableRequest,
} from 'firebase-functions/https';
import type {
  CallAnswer,
  CallInput,
  CallName,
} from '../../domain/contracts/callables';
import * as server from '../../server';
import { emulatorVariable } from './environment';

export interface Caller {
  /** Left out for a signed-out caller. */
  uid?: string;
  email?: string;
  /** The custom claim. */
  moderator?: boolean;
  forwardedFor?: string;
}

/** Runs a callable in this process; the emulator starts a worker for each. */
export function runHandler<Name extends CallName>(
  { uid, forwardedFor, ...token }: Caller,
  name: Name,
  data: CallInput<Name>,
): Promise<CallAnswer<Name>> {
  emulatorVariable('FIRESTORE_EMULATOR_HOST');
  const handler = server[name] as CallableFunction<
    unknown,
    Promise<CallAnswer<Name>>
  >;
  return handler.run({
    data,
    auth: uid && { uid, token },
    rawRequest: { headers: { 'x-forwarded-for': forwardedFor } },
  } as unknown as CallableRequest);
}
