import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'error' | 'value'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the form's schema rejects this field. */
  invalidText: string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  ...rest
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? invalidText : undefined}
    />
  );
}
