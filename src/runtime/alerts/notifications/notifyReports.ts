import { UNDO_MS } from '../../../../domain/outbox/attempts';
import { MINUTE_MS } from '../../../../domain/time/durations';
import { i18n } from '../../../content/i18n';
import { listen } from '../../../store/listen';
import { selectAsksSignIn } from '../../../store/selectors/keptReportSelectors';
import {
  outcomeReached,
  type OutboxEvent,
} from '../../../store/slices/outboxSlice';
import type { AppStore } from '../../../store/store.types';
import {
  reportHere,
  undoReportHere,
} from '../../../store/thunks/quickReportThunks';
import type {
  Notice,
  Notifier,
  Unsubscribe,
} from '../../../types/device.types';
import { channelOf } from '../../../utils/channelOf';
import { refusalText } from '../../../utils/failureText';
import { reportHereText } from '../../../utils/obstacleText';
import { together } from '../../../utils/disposables';
import { follow } from '../../subscriptions';
import { createBriefNotices, showNotice } from './showNotice';

function badNewsIn(outcome: OutboxEvent) {
  const contribution = i18n.t(`report.contribution.${outcome.contribution}`);
  if (outcome.event === 'refused') {
    return {
      title: i18n.t('report.news.refused', { contribution }),
      text: refusalText(outcome.refusal),
    };
  }
  return (
    outcome.event === 'failed' &&
    i18n.t('report.news.failed', { contribution, returnObjects: true })
  );
}

const noticeOf = (
  id: string,
  { title, text = '' }: { title: string; text?: string },
): Notice => ({ id, channel: channelOf('questions'), title, body: text });

/** Report here, and what a toast would say of it, while another app is in front. */
export function notifyReports(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  const showBriefly = createBriefNotices(notifier);

  async function report() {
    const obstacle = await store.dispatch(reportHere());
    if (obstacle) {
      showBriefly(noticeOf('report', reportHereText(obstacle)), MINUTE_MS);
      return;
    }
    showBriefly(
      {
        ...noticeOf('report', { title: i18n.t('report.reported') }),
        buttons: [{ id: 'undo', label: i18n.t('report.undo') }],
      },
      UNDO_MS,
    );
  }

  async function undo() {
    const isUndone = await store.dispatch(undoReportHere());
    showBriefly(
      noticeOf('report', {
        title: i18n.t(isUndone ? 'report.undone' : 'report.tooLateToUndo'),
      }),
      UNDO_MS,
    );
  }

  return together(
    notifier.onButtonPressed('report', report),
    notifier.onButtonPressed('undo', undo),
    listen(store, outcomeReached, ({ payload }) => {
      const badNews = !store.getState().phone.foreground && badNewsIn(payload);
      if (badNews) {
        showBriefly(noticeOf('report', badNews), MINUTE_MS);
      }
    }),
    follow(
      store,
      state => !state.phone.foreground && state.keptReports.places.length > 0,
      isWaiting => (isWaiting ? askSignInOnce(store, notifier) : undefined),
    ),
  );
}

/** At the first stop, and not again at every light. */
function askSignInOnce(store: AppStore, notifier: Notifier): Unsubscribe {
  let dismiss: Unsubscribe | undefined;
  return together(
    follow(store, selectAsksSignIn, asks => {
      if (asks) {
        dismiss ??= showNotice(
          notifier,
          noticeOf(
            'signIn',
            i18n.t('report.kept.ask', { returnObjects: true }),
          ),
        );
      }
    }),
    () => dismiss?.(),
  );
}
