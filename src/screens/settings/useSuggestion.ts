import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Message } from '../../../domain/outbox/pendingAction';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import {
  selectAction,
  selectIsOnItsWay,
  selectMessageObstacle,
} from '../../store/selectors/outboxSelectors';
import { queueSuggestion } from '../../store/thunks/suggestionThunks';
import { obstacleText } from '../../utils/obstacleText';

/** Queues one message, and follows it until it has arrived or is discarded. */
export function useSuggestion(isAppeal: boolean) {
  const dispatch = useStoreDispatch();
  const isQueueing = useRef(false);
  const [id, setId] = useState('');
  const [isSaving, setSaving] = useState(false);
  const action = useStoreValue(state => selectAction(state, id));
  // Shown from the start, so that nobody writes in vain.
  const obstacle = useStoreValue(
    state => selectMessageObstacle(state, isAppeal),
    shallowEqual,
  );

  async function send(message: Message) {
    if (!isQueueing.current) {
      isQueueing.current = true;
      setSaving(true);
      const result = await dispatch(queueSuggestion(message));
      setId(typeof result === 'string' ? result : '');
      setSaving(false);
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
    error:
      obstacle && !isSaving && !action ? obstacleText(obstacle).title : null,
  };
}
