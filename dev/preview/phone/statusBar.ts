import { amsterdamTime } from '../../../domain/time/amsterdam';
import { SECOND_MS } from '../../../domain/time/durations';
import type { SimulatedDevice } from '../../hardware/simulatedDevice';

/** The style sheet draws from these, so that no test finds them as text. */
export const statusBarData = () =>
  document.getElementById('status-bar')!.dataset;

export function runStatusBar({ conditions }: SimulatedDevice) {
  const showTime = () => (statusBarData().time = amsterdamTime(Date.now()));
  showTime();
  setInterval(showTime, 10 * SECOND_MS);
  conditions.observe('online', online => {
    statusBarData().icons = `${online ? 'signal_cellular_alt' : 'airplanemode_active'} battery_full`;
  });
}
