import { RefusalError, type Refusal } from '../../domain/contracts/refusal';
import { BANNED_FOR_GOOD } from '../../domain/records/profile';
import { i18n } from '../content/i18n';
import { SignInError } from '../types/accounts.types';
import { dateTimeText } from './formatting';

export function refusalText({
  reason,
  banReason,
  bannedUntil,
}: Refusal): string {
  if (reason !== 'banned' || !bannedUntil) {
    return i18n.t(`failure.refusal.${reason}`);
  }
  return bannedUntil >= BANNED_FOR_GOOD
    ? i18n.t('failure.bannedForGood', { reason: banReason })
    : i18n.t('failure.bannedUntil', {
        reason: banReason,
        until: dateTimeText(bannedUntil),
      });
}

/** Whatever the backend threw, in plain words. */
export function failureText(error: unknown): string {
  if (error instanceof RefusalError) {
    return refusalText(error.refusal);
  }
  return error instanceof SignInError
    ? i18n.t(`failure.signIn.${error.problem}`)
    : i18n.t('failure.unreachable');
}
