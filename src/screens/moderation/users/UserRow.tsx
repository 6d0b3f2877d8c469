import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isBanned, type Profile } from '../../../../domain/records/profile';
import { LinkRow } from '../../../components/common/ActionRow';
import { IconDisc } from '../../../components/common/IconDisc';
import { useStoreValue } from '../../../hooks/useStore';
import { useUserProfileQuery } from '../../../store/slices/moderationData';

/** `remark` goes above the user's standing. */
export function UserRow({
  user,
  remark,
}: {
  user: Profile;
  remark?: string | null;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBan = useStoreValue(state => isBanned(user, state.phone.now));
  const lines = [
    remark,
    t('moderation.users.standing', {
      trust: user.trustScore,
      count: user.reportCount,
    }),
    user.flaggedAt && t('moderation.user.flagged.title'),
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

interface LinkProps {
  userId: string;
  remark?: string | null;
  /** The name that drivers saw, which the user may have changed since. */
  shownAs?: string | null;
}

/** The same row for a user known by id, kept current as moderators act. */
export function UserLink({ userId, remark, shownAs }: LinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: user, isError } = useUserProfileQuery(userId);
  if (!user) {
    const absence = isError ? 'moderation.notLoaded' : 'common.loading';
    const standing = t(user === null ? 'moderation.user.deleted' : absence);
    return (
      <LinkRow
        leading={<IconDisc icon="person" />}
        title={shownAs ?? t('moderation.user.title')}
        subtitle={[remark, standing].filter(Boolean).join('\n')}
        onPress={() => navigation.navigate('ModeratedUser', { userId })}
      />
    );
  }
  const otherName =
    shownAs && shownAs !== user.displayName
      ? t('moderation.users.shownAs', { name: shownAs })
      : null;
  return <UserRow user={user} remark={remark ?? otherName} />;
}
