import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/common/ActionRow';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { Sheet } from '../../../components/modals/Sheet';
import { BackgroundPoints } from '../../../components/onboarding/BackgroundPoints';
import { PermissionButtons } from '../../../components/onboarding/PermissionButtons';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { openSystemSettings } from '../../../store/thunks/permissionThunks';
import { switchBackground } from '../../../store/thunks/serviceThunks';

function DisclosureSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  function agree() {
    onClose();
    void dispatch(switchBackground(true));
  }
  const footer = (
    <PermissionButtons
      allowLabel={t('welcome.background.allow')}
      onAsk={agree}
      onDecline={onClose}
    />
  );
  return (
    <Sheet
      title={t('welcome.background.title')}
      footer={footer}
      onClose={onClose}
    >
      <BackgroundPoints />
    </Sheet>
  );
}

/** With `hasBanner`, the screen already offers a way to the system settings. */
export function BackgroundSwitch({ hasBanner }: { hasBanner?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isOn = useStoreValue(state => state.preferences.background);
  const hasAlways = useStoreValue(
    state => state.phone.permissions?.location === 'always',
  );
  const [isDisclosing, setDisclosing] = useState(false);
  const whenOn = hasAlways ? 'onText' : 'waitingText';
  return (
    <Column>
      <SwitchRow
        title={t('drive.background.title')}
        subtitle={t(`drive.background.${isOn ? whenOn : 'offText'}`)}
        value={isOn}
        onChange={on =>
          on && !hasAlways
            ? setDisclosing(true)
            : dispatch(switchBackground(on))
        }
      />
      {isOn && !hasAlways && !hasBanner && (
        <Button
          label={t('common.openSystemSettings')}
          look="plain"
          onPress={() => dispatch(openSystemSettings())}
        />
      )}
      {isDisclosing && <DisclosureSheet onClose={() => setDisclosing(false)} />}
    </Column>
  );
}
