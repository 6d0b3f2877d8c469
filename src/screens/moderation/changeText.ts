import type { FieldChange } from '../../../domain/records/auditEvent';
import { BANNED_FOR_GOOD } from '../../../domain/records/profile';
import { i18n } from '../../content/i18n';
import { dateTimeText } from '../../utils/formatting';

function valueText(field: string, value: FieldChange['to']): string {
  if (field === 'bannedUntil' && typeof value === 'number') {
    return value >= BANNED_FOR_GOOD
      ? i18n.t('moderation.ban.forGood')
      : dateTimeText(value);
  }
  return String(value ?? '') || '–';
}

/** "Name: Eva → Spotter NFYO", or "Reason: Spam" where there was none before. */
export function changeText({ field, from, to }: FieldChange): string {
  const label = i18n.t(`moderation.audit.fields.${field}`, field);
  const values = from === null ? [to] : [from, to];
  return `${label}: ${values.map(value => valueText(field, value)).join(' → ')}`;
}
