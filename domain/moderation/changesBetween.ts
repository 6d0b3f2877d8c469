import type { FieldChange } from '../records/auditEvent';

type Values<Field extends string> = Partial<Record<Field, FieldChange['to']>>;

/** What an edit really changes, for the audit trail. */
export const changesBetween = <Field extends string>(
  before: Values<NoInfer<Field>>,
  edit: Values<Field>,
): FieldChange[] =>
  (Object.keys(edit) as Field[])
    .map(field => ({
      field,
      from: before[field] ?? null,
      to: edit[field] ?? null,
    }))
    .filter(({ from, to }) => from !== to);
