import type {
  CallAnswer,
  CallInput,
} from '../../../domain/contracts/callables';
import type { ModeratorAnswers } from '../../../domain/contracts/moderatorCalls';
import { RefusalError } from '../../../domain/contracts/refusal';
import { reloadModeration } from '../slices/moderationData';
import type { Thunk } from '../store.types';

export const moderate =
  <Name extends keyof ModeratorAnswers>(
    name: Name,
    input: CallInput<Name>,
  ): Thunk<Promise<CallAnswer<Name>>> =>
  async (dispatch, _getState, { backend }) => {
    try {
      const answer = await backend.call(name, input);
      dispatch(reloadModeration());
      return answer;
    } catch (error) {
      // A refusal may mean that another moderator was first.
      if (error instanceof RefusalError) {
        dispatch(reloadModeration());
      }
      throw error;
    }
  };

/** One for each form, so that saving again after a lost answer doubles nothing. */
export function cameraSaver() {
  let actionId: string | undefined;
  return (input: CallInput<'saveCamera'>): Thunk<Promise<unknown>> =>
    (dispatch, _getState, { device }) => {
      actionId ??= device.newId();
      return dispatch(moderate('saveCamera', { ...input, actionId }));
    };
}
