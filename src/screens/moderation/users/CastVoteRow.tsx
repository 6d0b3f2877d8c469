import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { checkLabel } from '../../../../domain/moderation/checkLabel';
import { nearestTown } from '../../../../domain/places/towns';
import type { Vote } from '../../../../domain/records/vote';
import { CHECK_ICONS } from '../../../components/checks/checkIcons';
import { LinkRow } from '../../../components/common/ActionRow';
import { IconDisc } from '../../../components/common/IconDisc';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { useWholeCheckQuery } from '../../../store/slices/moderationData';
import { voteText } from '../voteText';

/** One of a user's votes, by the check and town that it was cast on. */
export function CastVoteRow({ vote }: { vote: Vote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checkId } = vote;
  const { currentData: check } = useWholeCheckQuery(checkId);
  const now = useStoreValue(selectNow);
  const wording = check
    ? {
        leading: (
          <IconDisc icon={CHECK_ICONS[check.type]} accent={check.type} />
        ),
        title: `${checkLabel(check)} · ${nearestTown(check).name}`,
      }
    : { leading: <IconDisc icon="place" />, title: t('detail.title') };
  return (
    <LinkRow
      {...wording}
      subtitle={voteText(vote, check, now)}
      onPress={() => navigation.navigate('ModeratedCheck', { checkId })}
    />
  );
}
