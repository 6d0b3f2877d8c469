import type { CallInput } from '../../../domain/contracts/callables';
import type { ModeratorAnswers } from '../../../domain/contracts/moderatorCalls';
import { RefusalError } from '../../../domain/contracts/refusal';
import { reloadModeration } from '../slices/moderationData';
import type { Thunk } from '../store.types';

export const moderate =
  <Name extends keyof ModeratorAnswers>(
    name: Name,
    input: CallInput<Name>,
  ): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    try {
      await backend.call(name, input);
      dispatch(reloadModeration());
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
  return (input: CallInput<'saveCamera'>): Thunk<Promise<void>> =>
    (dispatch, _getState, { device }) => {
      actionId ??= device.newId();
      return dispatch(moderate('saveCamera', { ...input, actionId }));
    };
}
