import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { usePalette } from '../../contexts/PaletteContext';

export type IconName = MaterialIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color }: Props) {
  const { caption } = usePalette();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? caption}
    />
  );
}
