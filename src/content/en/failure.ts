import {
  REFUSALS,
  type RefusalReason,
} from '../../../domain/contracts/refusal';

export const failure = {
  /** In English, a refusal is shown in the server's own words. */
  refusal: Object.fromEntries(
    Object.entries(REFUSALS).map(([reason, [, words]]) => [reason, words]),
  ) as Record<RefusalReason, string>,
  bannedUntil: 'You are banned until {{until}}. Reason: {{reason}}',
  bannedForGood: 'You are banned permanently. Reason: {{reason}}',
  unreachable:
    'Kiekuit could not be reached. Check your connection and try again.',
  signIn: {
    wrongCredentials: 'That e-mail address and password do not match.',
    emailTaken:
      'There is already an account for this e-mail address. Sign in instead.',
    invalidEmail: 'Enter an e-mail address such as name@example.com.',
    otherEmail: 'This link was sent to another e-mail address.',
    weakPassword: 'Choose a stronger password.',
    spentLink: 'This link has expired or has been used. Ask for a new one.',
    tooManyTries: 'Too many tries. Wait a few minutes and try again.',
    disabled: 'This account has been disabled.',
    refused: 'Signing in is not possible right now. Try again later.',
  },
};
