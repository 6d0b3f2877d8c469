import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Layout';
import { Tappable } from '../../../components/common/Tappable';
import { usePalette } from '../../../contexts/PaletteContext';
import { useStoreValue } from '../../../hooks/useStore';
import { selectDelayedStates } from '../../../store/selectors/outboxSelectors';
import { radius, size, space } from '../../../theme/metrics';
import { QUEUE_LOOKS, QUEUE_STATES } from './queueLooks';

/** A tile that counts what has not arrived, and leads to it. */
export function QueueHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accents, isDark } = usePalette();
  const states = useStoreValue(selectDelayedStates, shallowEqual);
  const worst = QUEUE_STATES.find(state => states.includes(state));
  if (!worst) {
    return null;
  }
  const count = states.filter(state => state === worst).length;
  const label = t(`report.state.${worst}`);
  const { accent, icon } = QUEUE_LOOKS[worst];
  const { ink, tint } = accents[accent];
  return (
    <Tappable
      aria-label={t('report.hint', { state: label, count })}
      onPress={() => navigation.navigate('Account')}
      style={[
        styles.tile,
        { backgroundColor: tint, borderColor: isDark ? ink : tint },
      ]}
    >
      <Row gap="xs">
        <Icon name={icon} size={18} color={ink} />
        <AppText variant="card" color={ink} allowFontScaling={false}>
          {count}
        </AppText>
      </Row>
      <AppText variant="caption" color={ink} allowFontScaling={false}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
