import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, size, space } from '../../theme/metrics';
import { typeScale } from '../../theme/typeScale';
import { Row } from './Layout';

export interface InputBoxProps extends TextInputProps {
  isInvalid?: boolean;
  /** These two go inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The outlined box of every text input. */
export function InputBox({
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <Row
      style={[
        styles.box,
        isInvalid ? styles.invalid : isFocused && styles.focused,
      ]}
    >
      {leading}
      <TextInput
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
  );
}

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
}));
