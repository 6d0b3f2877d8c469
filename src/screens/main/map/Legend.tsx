import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHECK_TYPES } from '../../../../domain/records/check';
import { CHECK_ICONS } from '../../../components/checks/checkIcons';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Layout';
import { themedStyles, usePalette } from '../../../contexts/PaletteContext';
import { radius, shadow } from '../../../theme/metrics';

export const LEGEND_HEIGHT = 44;

export function Legend() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accents, onPrimary } = usePalette();
  return (
    <Row gap="xs" role="group" aria-label={t('map.legend')} style={styles.card}>
      {CHECK_TYPES.map(type => (
        <Row key={type} gap="xs">
          <View style={[styles.swatch, { backgroundColor: accents[type].ink }]}>
            <Icon name={CHECK_ICONS[type]} size={13} color={onPrimary} />
          </View>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={1.1}
            style={styles.name}
          >
            {t(`common.typeShort.${type}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    justifyContent: 'space-evenly',
    maxWidth: 400,
    height: LEGEND_HEIGHT,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    ...shadow.soft,
  },
  swatch: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  name: { fontWeight: '600' },
}));
