import type { ComponentProps } from 'react';
import { IconButton } from '../../../components/common/IconButton';
import { themedStyles, usePalette } from '../../../contexts/PaletteContext';
import { shadow } from '../../../theme/metrics';

interface Props extends ComponentProps<typeof IconButton> {
  isOn?: boolean;
}

export function MapButton({ isOn, style, ...button }: Props) {
  const { primary, onPrimary } = usePalette();
  const styles = useStyles();
  return (
    <IconButton
      {...button}
      color={isOn ? onPrimary : primary}
      style={[styles.button, isOn && styles.on, style]}
    />
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    width: 56,
    height: 56,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    ...shadow.raised,
  },
  on: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
