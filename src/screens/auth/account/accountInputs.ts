import type { TFunction } from 'i18next';
import { TEXT_LIMITS } from '../../../../domain/records/fields';

export const emailInput = (t: TFunction) =>
  ({
    name: 'email',
    label: t('account.email'),
    invalidText: t('failure.signIn.invalidEmail'),
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  }) as const;

export const displayNameInput = (t: TFunction) =>
  ({
    name: 'displayName',
    label: t('account.name.label'),
    hint: t('account.name.hint'),
    invalidText: t('account.name.rule', TEXT_LIMITS.displayName),
    countUpTo: TEXT_LIMITS.displayName.max,
    autoCorrect: false,
  }) as const;
