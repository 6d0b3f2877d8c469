import { RefusalError } from '../../../domain/contracts/refusal';
import { toast } from '../../components/common/Toasts';
import { useRequest } from '../../hooks/useRequest';
import type { Thunk } from '../../store/store.types';
import { failureText } from '../../utils/failureText';

/** Runs an action from a card. A toast tells the outcome, as the card may be gone by then. */
export function useModeration() {
  const { send, busy } = useRequest();
  const act = <Answer>(
    action: Thunk<Promise<Answer>>,
    done?: string | ((answer: Answer) => void),
  ) =>
    send(dispatch =>
      dispatch(action).then(
        answer =>
          typeof done === 'string' ? toast('good', done) : done?.(answer),
        error =>
          toast(
            error instanceof RefusalError ? 'caution' : 'danger',
            failureText(error),
          ),
      ),
    );
  return { act, busy };
}
