import { z } from 'zod';
import { moderatorPayloads, type ModeratorAnswers } from './moderatorCalls';
import { spotterPayloads, type SpotterAnswers } from './spotterCalls';

export const FUNCTIONS_REGION = 'europe-west1';

export const payloadSchemas = {
  ...spotterPayloads,
  ...moderatorPayloads,
  serverTime: z.object({}),
};

type Schemas = typeof payloadSchemas;
export type CallName = keyof Schemas;

/** What a caller may send. */
export type CallInput<Name extends CallName> = z.input<Schemas[Name]>;
/** The same, once checked and tidied. */
export type CallPayload<Name extends CallName> = z.output<Schemas[Name]>;
export type CallAnswer<Name extends CallName> = (SpotterAnswers &
  ModeratorAnswers & { serverTime: { now: number } })[Name];
