import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Check } from '../../../domain/records/check';
import { themedStyles, usePalette } from '../../contexts/PaletteContext';
import { radius, space } from '../../theme/metrics';
import { capitalised, keyFactText } from '../../utils/checkWording';
import { CheckHeadline } from '../checks/CheckHeadline';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Column, layout, Row } from '../common/Layout';

const TAIL = 12;

/** A phone shows this as a picture, so it holds no age that would go stale. */
export function CalloutBubble({ check, now }: { check: Check; now: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accents, primary } = usePalette();
  const reported = check.type === 'mobile' && keyFactText(check, now);
  return (
    <View collapsable={false} style={styles.frame}>
      <Column gap="xs" style={styles.bubble}>
        <Row wrap>
          <AppText variant="badge" color={accents[check.type].ink}>
            {t(`common.type.${check.type}`)} #{check.number}
          </AppText>
          {check.status === 'pending' && (
            <Badge accent="caution" label={t('checks.unconfirmed')} />
          )}
        </Row>
        <CheckHeadline check={check} now={now} />
        <View style={layout.row}>
          <AppText variant="secondary" muted style={layout.fill}>
            {reported ? capitalised(reported) : null}
          </AppText>
          <AppText variant="label" color={primary}>
            {t('map.details')}
          </AppText>
          <Icon name="chevron-right" size={20} color={primary} />
        </View>
      </Column>
      <View style={styles.tail} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  // Without a width of its own, a callout is as narrow as its pin.
  frame: { width: 272, paddingBottom: TAIL / 4 },
  bubble: {
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.caption,
    backgroundColor: palette.card,
  },
  tail: {
    alignSelf: 'center',
    width: TAIL,
    height: TAIL,
    marginTop: -TAIL / 2 - 0.5,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.caption,
    backgroundColor: palette.card,
    transform: [{ rotate: '45deg' }],
  },
}));
