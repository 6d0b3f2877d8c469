import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../common/Button';

interface Props {
  allowLabel: string;
  busy?: boolean;
  onAsk: () => void;
  onDecline: () => void;
}

/** Apple leaves the choice to its own prompt; Google Play wants it offered before. */
export function PermissionButtons({
  allowLabel,
  busy,
  onAsk,
  onDecline,
}: Props) {
  const { t } = useTranslation();
  if (Platform.OS === 'ios') {
    return <Button label={t('welcome.continue')} busy={busy} onPress={onAsk} />;
  }
  return (
    <>
      <Button label={allowLabel} busy={busy} onPress={onAsk} />
      <Button
        label={t('welcome.notNow')}
        look="plain"
        disabled={busy}
        onPress={onDecline}
      />
    </>
  );
}
