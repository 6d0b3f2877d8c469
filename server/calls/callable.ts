import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import {
  FUNCTIONS_REGION,
  payloadSchemas,
  type CallAnswer,
  type CallName,
  type CallPayload,
} from '../../domain/contracts/callables';
import { RefusalError, REFUSALS } from '../../domain/contracts/refusal';
import { WriteConflict } from '../store/commit';
import { moderatorOf, spotterOf, visitorOf } from './callers';

/** Anyone can reach a callable, so this caps what a flood of calls can cost. */
const MAX_INSTANCES = 10;

/** Firestore fails on half an emoji, which a field's length limit can leave. */
const wellFormed = (_key: string, value: unknown) =>
  typeof value === 'string' ? Buffer.from(value).toString() : value;

function payloadOf<Name extends CallName>(name: Name, data: unknown) {
  const parsed = payloadSchemas[name].safeParse(data ?? {});
  if (!parsed.success) {
    const field = parsed.error.issues[0]?.path.join('.') || 'payload';
    throw new RefusalError({ reason: 'invalidInput', field });
  }
  return JSON.parse(
    JSON.stringify(parsed.data, wellFormed),
  ) as CallPayload<Name>;
}

function forCaller(error: unknown): unknown {
  if (error instanceof RefusalError) {
    const { reason, field } = error.refusal;
    const [code, words] = REFUSALS[reason];
    const message = field ? `${words}: ${field}` : words;
    return new HttpsError(code, message, error.refusal);
  }
  return error instanceof WriteConflict
    ? new HttpsError('aborted', 'The server is busy; try again')
    : error;
}

const callableFor =
  <Caller>(identify: (request: CallableRequest) => Caller | Promise<Caller>) =>
  <Name extends CallName>(
    name: Name,
    handle: (
      payload: CallPayload<Name>,
      caller: Caller,
    ) => Promise<CallAnswer<Name>>,
    options: CallableOptions = {},
  ) =>
    onCall(
      { region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCES, ...options },
      async request => {
        try {
          const caller = await identify(request);
          return await handle(payloadOf(name, request.data), caller);
        } catch (error) {
          throw forCaller(error);
        }
      },
    );

export const publicCallable = callableFor(visitorOf);
export const spotterCallable = callableFor(spotterOf);
export const moderatorCallable = callableFor(moderatorOf);
