import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, shadow, space } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

/** Turns the whole of a still map into one button. */
export function OpenMapOverlay({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Tappable
      aria-label={t('map.open')}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    >
      <View style={useStyles().disc}>
        <Icon name="open-in-full" size={20} color={usePalette().primary} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  disc: {
    alignSelf: 'flex-end',
    margin: space.md,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
    ...shadow.raised,
  },
}));
