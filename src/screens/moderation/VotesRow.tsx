import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Check } from '../../../domain/records/check';
import { LinkRow } from '../../components/common/ActionRow';
import { IconDisc } from '../../components/common/IconDisc';

/** A check's counts, leading to who cast them. */
export function VotesRow({ check }: { check: Check }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      leading={<IconDisc icon="how-to-vote" />}
      title={t('moderation.check.voters')}
      subtitle={t('moderation.queue.votes', {
        confirms: check.confirmCount,
        gone: check.goneCount,
      })}
      onPress={() =>
        navigation.navigate('ModeratedCheck', { checkId: check.id })
      }
    />
  );
}
