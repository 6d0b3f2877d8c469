import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { askLabel } from '../../utils/askLabel';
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
  return (
    <>
      <Button label={askLabel(allowLabel)} busy={busy} onPress={onAsk} />
      {Platform.OS !== 'ios' && (
        <Button
          label={t('welcome.notNow')}
          look="plain"
          disabled={busy}
          onPress={onDecline}
        />
      )}
    </>
  );
}
