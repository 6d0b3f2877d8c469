import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../../domain/geo/sphere';
import { themedStyles } from '../../contexts/PaletteContext';
import { radius, space } from '../../theme/metrics';
import { DrawnMarker } from './DrawnMarker';

/** The map's own blue dot would start a second GPS watch. */
export function PositionMarker({ at }: { at: Point }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <DrawnMarker
      at={at}
      anchor="centre"
      layer="position"
      accessibilityLabel={t('map.position')}
    >
      <View collapsable={false} style={styles.frame}>
        <View style={[StyleSheet.absoluteFill, styles.halo]} />
        <View style={styles.dot} />
      </View>
    </DrawnMarker>
  );
}

const useStyles = themedStyles(palette => ({
  frame: { padding: space.sm },
  halo: {
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
    opacity: 0.22,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.onHero,
    backgroundColor: palette.primary,
  },
}));
