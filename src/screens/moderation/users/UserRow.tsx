import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isBanned, type Profile } from '../../../../domain/records/profile';
import { LinkRow } from '../../../components/common/ActionRow';
import { IconDisc } from '../../../components/common/IconDisc';
import { useStoreValue } from '../../../hooks/useStore';

export function UserRow({
  user,
}: {
  user: Profile & { email?: string | null };
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBan = useStoreValue(state => isBanned(user, state.phone.now));
  const lines = [
    user.email,
    t('moderation.users.standing', {
      trust: user.trustScore,
      count: user.reportCount,
    }),
    hasBan && t('moderation.users.banned'),
  ];
  return (
    <LinkRow
      leading={
        hasBan ? (
          <IconDisc icon="block" accent="danger" />
        ) : (
          <IconDisc icon={user.role === 'moderator' ? 'shield' : 'person'} />
        )
      }
      title={user.displayName}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('ModeratedUser', { userId: user.id })}
    />
  );
}
