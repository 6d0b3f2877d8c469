import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BANNED_FOR_GOOD,
  isBanned,
  type Profile,
} from '../../../../domain/records/profile';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { useStoreValue } from '../../../hooks/useStore';
import { moderate } from '../../../store/thunks/moderationThunks';
import { dateTimeText } from '../../../utils/formatting';
import { DestructiveButton } from '../DestructiveButton';
import { useModeration } from '../useModeration';
import { BanSheet } from './BanSheet';

export function BanControls({ user }: { user: Profile }) {
  const { t } = useTranslation();
  const lift = useModeration();
  const takeBack = useModeration();
  const [isBanning, setBanning] = useState(false);
  const until = useStoreValue(state =>
    isBanned(user, state.phone.now) ? user.bannedUntil : null,
  );

  if (until === null) {
    return (
      <>
        <Button
          look="outlined"
          accent="danger"
          icon="block"
          label={t('moderation.ban.action')}
          onPress={() => setBanning(true)}
        />
        {isBanning && (
          <BanSheet user={user} onClose={() => setBanning(false)} />
        )}
      </>
    );
  }
  const sameBan = { userId: user.id, reason: user.banReason ?? '', until };
  return (
    <>
      <Banner
        accent="danger"
        icon="block"
        title={
          until >= BANNED_FOR_GOOD
            ? t('moderation.user.bannedForGood')
            : t('moderation.user.bannedUntil', { until: dateTimeText(until) })
        }
        text={user.banReason ?? undefined}
      >
        <Button
          label={t('moderation.ban.lift')}
          busy={lift.busy}
          disabled={takeBack.busy}
          onPress={() =>
            lift.act(
              moderate('liftBan', { userId: user.id }),
              t('moderation.ban.lifted'),
            )
          }
        />
      </Banner>
      <DestructiveButton
        label={t('moderation.ban.takeBack.action')}
        question={{
          title: t('moderation.ban.takeBack.title'),
          text: t('moderation.ban.takeBack.text'),
        }}
        busy={takeBack.busy}
        disabled={lift.busy}
        onConfirm={() =>
          takeBack.act(
            moderate('banUser', { ...sameBan, takeBack: true }),
            t('moderation.ban.takeBack.done'),
          )
        }
      />
    </>
  );
}
