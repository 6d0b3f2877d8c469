import type {
  Notice,
  Notifier,
  Unsubscribe,
} from '../../../types/device.types';

/** Shows a notification until the returned function is called. */
export function showNotice(notifier: Notifier, notice: Notice): Unsubscribe {
  notifier.show(notice).catch(console.warn);
  return () => {
    notifier.dismiss(notice.id).catch(console.warn);
  };
}

/** Shows one notification at a time, each for as long as it is news. */
export function createBriefNotices(notifier: Notifier) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return (notice: Notice, staysMs: number) => {
    clearTimeout(timer);
    timer = setTimeout(showNotice(notifier, notice), staysMs);
  };
}
