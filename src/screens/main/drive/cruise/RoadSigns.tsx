import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { RoadShield } from '../../../../components/checks/RoadShield';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import { Rimmed } from '../../../../components/instruments/Rimmed';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectRoadLimits,
  selectRoadNumber,
} from '../../../../store/selectors/driveSelectors';
import { signSize } from '../../../../theme/instruments';
import { space } from '../../../../theme/metrics';

/** The road's shield and limit, in the corners that the dial leaves free. */
export function RoadSigns() {
  const { t } = useTranslation();
  const road = useStoreValue(selectRoadNumber);
  const limitsKmh = useStoreValue(selectRoadLimits, shallowEqual);
  return (
    <>
      {road && (
        <View
          accessible
          role="img"
          aria-label={t('drive.road.current', { road })}
          style={styles.shield}
        >
          <Rimmed radius={space.xs}>
            <RoadShield road={road} large />
          </Rimmed>
        </View>
      )}
      <View style={styles.limits}>
        <LimitSigns limitsKmh={limitsKmh} size={signSize.card} stacked />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', top: space.md, left: 0 },
  limits: { position: 'absolute', top: 0, right: 0 },
});
