import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebDimensions,
  type TextInputProps,
  type TextProps,
} from 'react-native';
import { readSetup } from '../setup';

const { textScale } = readSetup();

function enlarged({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps | TextInputProps) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling
    ? Math.min(textScale, maxFontSizeMultiplier || Infinity)
    : 1;
  return [
    style,
    {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    },
  ];
}

const LargeText = (props: TextProps) => (
  <WebText {...props} style={enlarged(props)} />
);

const LargeTextInput = (props: TextInputProps) => (
  <WebTextInput {...props} style={enlarged(props)} />
);
LargeTextInput.State = WebTextInput.State;

export const Text = textScale === 1 ? WebText : LargeText;
export const TextInput = textScale === 1 ? WebTextInput : LargeTextInput;

export const useWindowDimensions = () => ({
  ...useWebDimensions(),
  fontScale: textScale,
});
