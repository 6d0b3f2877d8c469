import { useRef, useState } from 'react';
import type { Obstacle } from '../../../domain/outbox/obstacles';
import type { Message } from '../../../domain/outbox/pendingAction';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import {
  selectAction,
  selectIsOnItsWay,
} from '../../store/selectors/outboxSelectors';
import { queueSuggestion } from '../../store/thunks/suggestionThunks';
import { obstacleText } from '../../utils/obstacleText';

/** Queues one message, and follows it until it has arrived or is discarded. */
export function useSuggestion() {
  const dispatch = useStoreDispatch();
  const isQueueing = useRef(false);
  const [result, setResult] = useState<string | Obstacle>('');
  const id = typeof result === 'string' ? result : '';
  const action = useStoreValue(state => selectAction(state, id));

  async function send(message: Message) {
    if (!isQueueing.current) {
      isQueueing.current = true;
      setResult(await dispatch(queueSuggestion(message)));
      isQueueing.current = false;
    }
  }

  return {
    send,
    action,
    busy: useStoreValue(state => !!action && selectIsOnItsWay(state, action)),
    hasArrived: useStoreValue(({ outbox }) =>
      outbox.receipts.some(receipt => receipt.id === id),
    ),
    error: typeof result === 'string' ? null : obstacleText(result).title,
  };
}
