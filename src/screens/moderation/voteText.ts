import type { Check } from '../../../domain/records/check';
import type { Vote } from '../../../domain/records/vote';
import { voteStands } from '../../../domain/votes/voteStands';
import { i18n } from '../../content/i18n';
import { distanceText, momentText } from '../../utils/formatting';

/** "Gone · 14:10 · from 1.2 km" */
export const voteText = (
  vote: Vote,
  check: Check | null | undefined,
  now: number,
) =>
  [
    i18n.t(`moderation.check.kinds.${vote.kind}`),
    momentText(vote.createdAt, now),
    i18n.t('moderation.check.from', { distance: distanceText(vote.distanceM) }),
    vote.kind === 'gone' &&
      check &&
      !voteStands(vote, check, now) &&
      i18n.t('moderation.check.lapsed'),
  ]
    .filter(Boolean)
    .join(' · ');
