import { StyleSheet, View } from 'react-native';
import type { Warning } from '../../../../../domain/drive/drive.types';
import { Row } from '../../../../components/common/Layout';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import { SpeedTile } from '../../../../components/instruments/SpeedTile';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectIsEstimate,
  selectOverKmh,
  selectSpeedKmh,
} from '../../../../store/selectors/driveSelectors';
import {
  instrumentPaint,
  numeralSize,
  signSize,
} from '../../../../theme/instruments';
import { radius, space } from '../../../../theme/metrics';
import { useInstrumentSizes } from '../useInstrumentSizes';
import { Aside } from './Aside';
import { EstimateNote } from './EstimateNote';

/** The check's limit beside the car's speed. */
export function WarningGauges({
  warning: { limitsKmh },
}: {
  warning: Warning;
}) {
  const { scale, isSmallWindow } = useInstrumentSizes();
  const speedKmh = useStoreValue(selectSpeedKmh);
  const overKmh = useStoreValue(state => selectOverKmh(state, limitsKmh));
  const isEstimate = useStoreValue(selectIsEstimate);
  return (
    <>
      <Row gap="md">
        <LimitSigns limitsKmh={limitsKmh} size={signSize.warning * scale} />
        {isEstimate ? (
          <View style={styles.estimate}>
            <EstimateNote color={instrumentPaint.ink} />
          </View>
        ) : (
          <SpeedTile
            speedKmh={speedKmh}
            overKmh={overKmh}
            size={Math.max(numeralSize.card, numeralSize.speed * scale)}
            inline={isSmallWindow}
          />
        )}
      </Row>
      <Aside />
    </>
  );
}

const styles = StyleSheet.create({
  estimate: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: instrumentPaint.well,
  },
});
