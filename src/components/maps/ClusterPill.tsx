import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Cluster } from '../../../domain/maps/clusterer';
import { usePalette } from '../../contexts/PaletteContext';
import { radius, space } from '../../theme/metrics';
import { CHECK_ICONS } from '../checks/checkIcons';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

type Props = Pick<Cluster, 'family' | 'count'>;

/** Cameras cluster in a quiet colour, so that mobile checks stand out. */
export const ClusterPill = memo(({ family, count }: Props) => {
  const { accents, onPrimary, card, caption } = usePalette();
  const { icon, ink, ...paint } =
    family === 'mobile'
      ? {
          icon: CHECK_ICONS.mobile,
          ink: onPrimary,
          backgroundColor: accents.mobile.ink,
          borderColor: onPrimary,
        }
      : {
          icon: CHECK_ICONS.fixed,
          ink: accents.neutral.ink,
          backgroundColor: card,
          borderColor: caption,
        };
  return (
    <Row collapsable={false} style={[styles.pill, paint]}>
      <Icon name={icon} size={14} color={ink} />
      <AppText
        variant="caption"
        color={ink}
        allowFontScaling={false}
        style={styles.count}
      >
        {count}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  pill: {
    gap: 2,
    height: 28,
    paddingHorizontal: space.sm - 2,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  count: { fontWeight: '700' },
});
