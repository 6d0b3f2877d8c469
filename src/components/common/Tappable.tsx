import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { dimmed } from '../../theme/metrics';
import { shieldTap } from './TapShield';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows being pressed or disabled. */
export function Tappable({ style, onPress, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={event => {
        shieldTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && dimmed.pressed,
        rest.disabled && dimmed.disabled,
      ]}
    />
  );
}
