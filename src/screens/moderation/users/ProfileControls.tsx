import { useTranslation } from 'react-i18next';
import { defaultName } from '../../../../domain/accounts/account';
import type { Profile } from '../../../../domain/records/profile';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { moderate } from '../../../store/thunks/moderationThunks';
import { dateTimeText } from '../../../utils/formatting';
import { DestructiveButton } from '../DestructiveButton';
import { useModeration } from '../useModeration';
import { BanControls } from './BanControls';

/** What a moderator can do about an account: its flag, a ban and its name. */
export function ProfileControls({ user }: { user: Profile }) {
  const { t } = useTranslation();
  const dismissal = useModeration();
  const reset = useModeration();
  const { id: userId, flaggedAt } = user;
  const name = defaultName(userId);
  return (
    <Column gap="md">
      {flaggedAt ? (
        <Banner
          accent="caution"
          icon="flag"
          title={t('moderation.user.flagged.title')}
          text={t('moderation.user.flagged.text', {
            at: dateTimeText(flaggedAt),
          })}
        >
          <Button
            label={t('moderation.user.flagged.dismiss')}
            busy={dismissal.busy}
            onPress={() => dismissal.act(moderate('dismissFlag', { userId }))}
          />
        </Banner>
      ) : null}
      {user.role === 'user' && <BanControls user={user} />}
      {user.displayName !== name && (
        <DestructiveButton
          label={t('moderation.name.reset')}
          question={{
            title: t('moderation.name.title'),
            text: t('moderation.name.text', { name }),
          }}
          busy={reset.busy}
          onConfirm={() =>
            reset.act(
              moderate('resetName', { userId }),
              t('moderation.name.done'),
            )
          }
        />
      )}
    </Column>
  );
}
