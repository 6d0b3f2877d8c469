import type {
  Approach,
  SectionProgress,
} from '../../../domain/drive/drive.types';
import { i18n } from '../../content/i18n';
import {
  selectIsEstimate,
  selectIsMuted,
  selectNextCheck,
  selectFullWarning,
  selectHasPosition,
  selectPhase,
  selectSection,
} from '../../store/selectors/driveSelectors';
import {
  selectOutage,
  selectWarningStatus,
} from '../../store/selectors/healthSelectors';
import type { StoreState } from '../../store/store.types';
import type { Notice } from '../../types/device.types';
import { channelOf } from '../../utils/channelOf';
import { distanceText } from '../../utils/formatting';
import { averageText, averageTitle } from '../../utils/sectionWording';
import { limitSentence } from '../../utils/warningWording';

/** Each change redraws the notification, so distances go in steps. */
const roughDistance = (metres: number) =>
  distanceText(Math.max(100, Math.round(metres / 100) * 100));

type Lines = [title: string, ...sentences: string[]];

const checkLines = (
  { check, distanceM, limitsKmh }: Approach,
  isEstimate: boolean,
): Lines => [
  i18n.t('drive.service.next', {
    type: i18n.t(`common.type.${check.type}`),
    distance: roughDistance(distanceM),
  }),
  limitSentence(limitsKmh),
  isEstimate ? i18n.t('drive.warning.estimate') : '',
];

const sectionLines = (section: SectionProgress): Lines => [
  `${averageTitle(section)} ${averageText(section.averageKmh)} ${i18n.t('common.kmh')}`,
  section.isSure ? '' : i18n.t('drive.section.unsure'),
  limitSentence(section.limitsKmh),
  i18n.t('drive.service.left', { distance: roughDistance(section.remainingM) }),
];

function selectLines(state: StoreState): Lines {
  const warning = selectFullWarning(state);
  const section = selectSection(state);
  const check = warning ?? selectNextCheck(state);
  if (section && !warning) {
    return sectionLines(section);
  }
  const outage = selectOutage(state);
  if (outage && !warning) {
    return [
      i18n.t(`drive.problems.${outage}.title`),
      i18n.t(`drive.problems.${outage}.text`),
    ];
  }
  const status = selectWarningStatus(state);
  if (check && status !== 'parked') {
    return checkLines(check, selectIsEstimate(state));
  }
  return status === 'on' || status === 'muted'
    ? [i18n.t('drive.service.title'), i18n.t('drive.service.body')]
    : [i18n.t(`drive.status.${status}`)];
}

/** The Dashboard in two lines, for the driver who has another app in front. */
export function selectServiceNotice(state: StoreState): Notice {
  const [title, ...sentences] = selectLines(state);
  const muted = selectIsMuted(state) && i18n.t('drive.service.muted');
  const stop = { id: 'stop', label: i18n.t('drive.service.stop') } as const;
  const mayReport = selectHasPosition(state) && selectPhase(state) !== 'parked';
  return {
    id: 'background',
    channel: channelOf('background'),
    title,
    body: [muted, ...sentences].filter(Boolean).join(' '),
    // Stop comes first, so that it never slides under a finger that aims at Report.
    buttons: mayReport
      ? [stop, { id: 'report', label: i18n.t('report.here') }]
      : [stop],
  };
}
