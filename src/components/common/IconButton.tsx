import { StyleSheet } from 'react-native';
import { radius, size } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: string;
}

export function IconButton({ icon, label, color, style, ...rest }: Props) {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
