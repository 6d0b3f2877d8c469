import type { Obstacle } from '../../../../domain/outbox/obstacles';
import { useStoreDispatch } from '../../../hooks/useStore';
import type { Thunk } from '../../../store/store.types';
import { useSubmitOnce } from '../../useSubmitOnce';
import { toastObstacle } from './toastObstacle';

/** For a form that leaves once its action is queued, and else says why not. */
export function useQueueOnce(leave: () => void) {
  const dispatch = useStoreDispatch();
  const { once, isSubmitted } = useSubmitOnce(leave);
  const queue = (action: Thunk<Promise<Obstacle | null>>) =>
    once(async () => {
      const obstacle = await dispatch(action);
      if (obstacle) {
        toastObstacle(obstacle);
      }
      return !obstacle;
    });
  return { queue, isSubmitted };
}
