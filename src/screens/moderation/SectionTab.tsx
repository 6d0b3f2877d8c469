import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Chip } from '../../components/common/Chip';
import { space } from '../../theme/metrics';

interface Props {
  label: string;
  waiting?: number;
  selected: boolean;
  onPress: () => void;
}

/** A tab with a count of what waits behind it. */
export function SectionTab({ waiting: count, ...tab }: Props) {
  const { t } = useTranslation();
  const hint = count ? t('moderation.waiting', { count }) : undefined;
  return (
    <View style={styles.tab}>
      <Chip role="tab" accessibilityHint={hint} {...tab} />
      {count ? (
        <View aria-hidden style={styles.count}>
          <Badge accent="danger" label={String(count)} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Three to a row on a phone, so that none stands alone.
  tab: { flexGrow: 1, minWidth: 100 },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    pointerEvents: 'none',
  },
});
