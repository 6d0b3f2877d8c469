import { View } from 'react-native';
import type { CheckType } from '../../../domain/records/check';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { CHECK_ICONS } from '../checks/checkIcons';
import { Icon, type IconName } from '../common/Icon';

const HEAD = 32;
/** From the head's centre to the corner that is turned down as the tip. */
const TIP_DROP = HEAD / Math.SQRT2;

/** A teardrop in the type's colour, with its symbol. */
export function Pin({ type, icon }: { type: CheckType; icon?: IconName }) {
  const styles = useStyles();
  const { accents, onPrimary } = usePalette();
  return (
    // A flattened view would leave the marker's bitmap without a size.
    <View collapsable={false} style={styles.frame}>
      <View style={styles.head}>
        <View style={[styles.drop, { backgroundColor: accents[type].ink }]} />
        <Icon name={icon ?? CHECK_ICONS[type]} size={18} color={onPrimary} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: { padding: 4, paddingBottom: Math.ceil(TIP_DROP - HEAD / 2) },
  head: {
    width: HEAD,
    height: HEAD,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drop: {
    position: 'absolute',
    width: HEAD,
    height: HEAD,
    borderRadius: HEAD / 2,
    borderBottomRightRadius: 2,
    borderWidth: 2,
    borderColor: palette.onPrimary,
    transform: [{ rotate: '45deg' }],
  },
}));
