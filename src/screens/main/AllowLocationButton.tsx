import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import {
  askPermission,
  openSystemSettings,
} from '../../store/thunks/permissionThunks';
import { askLabel } from '../../utils/askLabel';

/** Asks while the phone still will, and opens its settings after that. */
export function AllowLocationButton() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isBlocked = useStoreValue(
    ({ phone }) => phone.permissions?.location === 'blocked',
  );
  return (
    <Button
      label={
        isBlocked
          ? t('common.openSystemSettings')
          : askLabel(t('map.allowLocation'))
      }
      onPress={() =>
        isBlocked
          ? dispatch(openSystemSettings())
          : dispatch(askPermission('whileUsing'))
      }
    />
  );
}
