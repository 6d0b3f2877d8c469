import { Platform } from 'react-native';
import { i18n } from '../content/i18n';

/** App Review refuses a button that says "Allow" before the system's own prompt. */
export const askLabel = (allowLabel: string) =>
  Platform.OS === 'ios' ? i18n.t('welcome.continue') : allowLabel;
