import type { Warning } from '../../../../../domain/drive/drive.types';
import { Row } from '../../../../components/common/Layout';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import { SpeedTile } from '../../../../components/instruments/SpeedTile';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectOverKmh,
  selectSpeedKmh,
} from '../../../../store/selectors/driveSelectors';
import { numeralSize, signSize } from '../../../../theme/instruments';
import { useInstrumentSizes } from '../useInstrumentSizes';
import { Aside } from './Aside';

/** The check's limit beside the car's speed. */
export function WarningGauges({
  warning: { limitsKmh },
}: {
  warning: Warning;
}) {
  const { scale } = useInstrumentSizes();
  const speedKmh = useStoreValue(selectSpeedKmh);
  const overKmh = useStoreValue(selectOverKmh);
  return (
    <>
      <Row gap="md">
        <LimitSigns limitsKmh={limitsKmh} size={signSize.warning * scale} />
        <SpeedTile
          speedKmh={speedKmh}
          overKmh={overKmh}
          size={numeralSize.speed * scale}
        />
      </Row>
      <Aside />
    </>
  );
}
