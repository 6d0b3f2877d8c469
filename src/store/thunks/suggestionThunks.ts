import type { CallInput } from '../../../domain/contracts/callables';
import type { Thunk } from '../store.types';

type Message = Omit<CallInput<'sendSuggestion'>, 'actionId'>;

/** Sending the same message again reuses its id, so a lost answer doubles nothing. */
export function suggestionSender() {
  const actionIds = new Map<string, string>();
  return (message: Message): Thunk<Promise<null>> =>
    (_dispatch, _getState, { backend, device }) => {
      const content = JSON.stringify(message);
      const actionId = actionIds.get(content) ?? device.newId();
      actionIds.set(content, actionId);
      return backend.call('sendSuggestion', { ...message, actionId });
    };
}
