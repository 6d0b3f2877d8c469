import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { typeScale } from '../../theme/typeScale';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: string;
  muted?: boolean;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  muted,
  centred,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const paint = {
    color: color ?? (muted ? palette.caption : palette.text),
    textAlign: centred ? ('center' as const) : undefined,
  };
  return <Text {...rest} style={[typeScale[variant], paint, style]} />;
}
