import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, size, space } from '../../theme/metrics';
import { typeScale } from '../../theme/typeScale';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  countUpTo?: number;
  /** A control inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  countUpTo,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const length = input.value?.length ?? 0;
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <Row
        style={[
          styles.box,
          isFocused && !error && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.caption}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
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
  box: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.caption,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.primary,
    boxShadow: `0 0 0 1px ${palette.primary}`,
  },
  invalid: { borderColor: palette.accents.danger.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    fontSize: typeScale.card.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  below: { alignItems: 'flex-start' },
  errorText: { color: palette.accents.danger.ink },
}));
