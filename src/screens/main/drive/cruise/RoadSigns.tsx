import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { RoadShield } from '../../../../components/checks/RoadShield';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import { Rimmed } from '../../../../components/instruments/Rimmed';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectRoadLimits,
  selectRoadNumber,
} from '../../../../store/selectors/driveSelectors';
import { space } from '../../../../theme/metrics';

export function CurrentRoad() {
  const { t } = useTranslation();
  const road = useStoreValue(selectRoadNumber);
  return road ? (
    <View accessible role="img" aria-label={t('drive.road.current', { road })}>
      <Rimmed radius={space.xs}>
        <RoadShield road={road} large />
      </Rimmed>
    </View>
  ) : null;
}

export function CurrentLimits(look: { size: number; stacked?: boolean }) {
  const limitsKmh = useStoreValue(selectRoadLimits, shallowEqual);
  return <LimitSigns limitsKmh={limitsKmh} {...look} />;
}
