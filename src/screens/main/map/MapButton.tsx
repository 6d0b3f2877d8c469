import type { ComponentProps } from 'react';
import { IconButton } from '../../../components/common/IconButton';
import { themedStyles, usePalette } from '../../../contexts/PaletteContext';
import { shadow } from '../../../theme/metrics';

export const MapButton = (props: ComponentProps<typeof IconButton>) => (
  <IconButton
    {...props}
    color={usePalette().primary}
    style={[useStyles().button, props.style]}
  />
);

const useStyles = themedStyles(palette => ({
  button: {
    width: 56,
    height: 56,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    ...shadow.raised,
  },
}));
