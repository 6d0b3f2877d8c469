import { themedStyles } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column, Row } from './Layout';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  countUpTo?: number;
}

export function TextField({
  label,
  hint,
  error,
  countUpTo,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const length = input.value?.length ?? 0;
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...input} />
      {error || hint || countUpTo ? (
        <Row style={styles.below}>
          <Column fill>
            {error ? (
              <FieldError text={error} />
            ) : (
              <AppText variant="caption" muted>
                {hint}
              </AppText>
            )}
          </Column>
          {countUpTo ? (
            <AppText
              variant="caption"
              muted
              style={length > countUpTo && styles.errorText}
            >
              {length}/{countUpTo}
            </AppText>
          ) : null}
        </Row>
      ) : null}
    </Column>
  );
}

export const FieldError = ({ text }: { text: string }) => (
  <AppText
    variant="secondary"
    role="alert"
    aria-live="polite"
    style={useStyles().errorText}
  >
    {text}
  </AppText>
);

const useStyles = themedStyles(palette => ({
  below: { alignItems: 'flex-start' },
  errorText: { color: palette.accents.danger.ink },
}));
