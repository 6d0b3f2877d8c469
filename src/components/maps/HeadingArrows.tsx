import { View } from 'react-native';
import { pointAt, type Point } from '../../../domain/geo/sphere';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, size } from '../../theme/metrics';
import { headingText } from '../../utils/headingText';
import { Icon } from '../common/Icon';
import { DrawnMarker } from './DrawnMarker';

export interface Arrows {
  headings: readonly number[];
  /** Null is all of them. */
  chosen: number | null;
  onChoose?: (heading: number) => void;
}

/** Arrows along the roads that leave a pin, for the traffic that is checked. */
export function HeadingArrows({
  around,
  radiusM,
  headings,
  chosen,
  onChoose,
}: Arrows & { around: Point; radiusM: number }) {
  const styles = useStyles();
  const { primary, onPrimary } = usePalette();
  return headings.map(heading => {
    const isOn = chosen === null || chosen === heading;
    return (
      // A marker is drawn once, so another look needs another marker.
      <DrawnMarker
        key={`${heading}:${isOn}`}
        at={pointAt(around, heading, radiusM)}
        anchor="centre"
        layer="position"
        accessibilityLabel={headingText(heading)}
        onPress={() => onChoose?.(heading)}
      >
        <View collapsable={false} style={styles.target}>
          <View
            style={[
              styles.disc,
              isOn && styles.on,
              { transform: [{ rotate: `${heading}deg` }] },
            ]}
          >
            <Icon name="north" size={20} color={isOn ? onPrimary : primary} />
          </View>
        </View>
      </DrawnMarker>
    );
  });
}

const useStyles = themedStyles(palette => ({
  target: { width: size.target, height: size.target, padding: 7 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.primary,
    backgroundColor: palette.card,
  },
  on: { backgroundColor: palette.primary },
}));
