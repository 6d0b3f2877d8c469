import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Problem } from '../../../../../domain/tracking/health';
import { useStoreDispatch } from '../../../../hooks/useStore';
import { serviceRestartRequested } from '../../../../store/slices/driveSlice';
import { installVoice } from '../../../../store/thunks/driveThunks';
import {
  allowNotifications,
  openSystemSettings,
} from '../../../../store/thunks/permissionThunks';
import { refreshChecks } from '../../../../store/thunks/syncThunks';

interface Remedy {
  label: string;
  onPress: () => unknown;
}

/** The button that mends a problem; null where no button can. */
export function useRemedy(problem: Problem): Remedy | null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  switch (problem) {
    case 'noPermission':
    case 'approximate':
    case 'needsAlways':
      return {
        label: t('common.openSystemSettings'),
        onPress: () => dispatch(openSystemSettings()),
      };
    case 'noChecks':
    case 'oldData':
      return {
        label: t('common.tryAgain'),
        onPress: () => dispatch(refreshChecks()),
      };
    case 'serviceStopped':
      return {
        label: t('drive.mend.restart'),
        onPress: () => dispatch(serviceRestartRequested()),
      };
    case 'notificationsBlocked':
      return {
        label: t('drive.mend.notifications'),
        onPress: () => dispatch(allowNotifications()),
      };
    case 'allTypesOff':
      return {
        label: t('drive.mend.chooseTypes'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Preferences' }),
      };
    case 'noVoice':
      return {
        label: t('drive.mend.installVoice'),
        onPress: () => dispatch(installVoice()),
      };
    case 'paused':
    case 'locationOff':
    case 'abroad':
    case 'noGps':
      return null;
  }
}
