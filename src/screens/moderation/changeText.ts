import type { FieldChange } from '../../../domain/records/auditEvent';
import { CAMERA_TYPES } from '../../../domain/records/check';
import { BANNED_FOR_GOOD } from '../../../domain/records/profile';
import { i18n } from '../../content/i18n';
import { dateText, dateTimeText } from '../../utils/formatting';
import { headingText } from '../../utils/headingText';

const degreesText = (deg: number) => deg.toFixed(5);

const NUMBER_TEXTS: Partial<Record<string, (value: number) => string>> = {
  bannedUntil: until =>
    until >= BANNED_FOR_GOOD
      ? i18n.t('moderation.ban.forGood')
      : dateTimeText(until),
  expiresAt: dateText,
  heading: headingText,
  lat: degreesText,
  lng: degreesText,
  endLat: degreesText,
  endLng: degreesText,
};

function valueText(field: string, value: FieldChange['to']): string {
  if (typeof value === 'number') {
    return (NUMBER_TEXTS[field] ?? String)(value);
  }
  if (field === 'heading') {
    return i18n.t('camera.heading.both');
  }
  const type = field === 'type' && CAMERA_TYPES.find(each => each === value);
  return type ? i18n.t(`common.typeShort.${type}`) : String(value ?? '') || '–';
}

/** "Name: Eva → Spotter NFYO", or "Reason: Spam" where there was none before. */
export function changeText({ field, from, to }: FieldChange): string {
  const label = i18n.t(`moderation.audit.fields.${field}`, field);
  const values = from === null ? [to] : [from, to];
  return `${label}: ${values.map(value => valueText(field, value)).join(' → ')}`;
}
