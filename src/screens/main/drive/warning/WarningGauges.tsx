import { useTranslation } from 'react-i18next';
import type {
  SectionProgress,
  Warning,
} from '../../../../../domain/drive/drive.types';
import { kmhOver } from '../../../../../domain/watch/speeding';
import { CHECK_ICONS } from '../../../../components/checks/checkIcons';
import { Row } from '../../../../components/common/Layout';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import {
  DistanceNumeral,
  Numeral,
} from '../../../../components/instruments/Numeral';
import { SpeedTile } from '../../../../components/instruments/SpeedTile';
import { Strip } from '../../../../components/instruments/Strip';
import { TooFast } from '../../../../components/instruments/TooFast';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectFollowingWarning,
  selectSection,
  selectSpeedKmh,
} from '../../../../store/drive/selectors';
import {
  instrumentPaint,
  numeralSize,
  signSize,
} from '../../../../theme/instruments';
import { useInstrumentSizes } from '../useInstrumentSizes';

const { ink, well } = instrumentPaint;

function AverageStrip({ averageKmh, limitsKmh }: SectionProgress) {
  const { t } = useTranslation();
  const overKmh = kmhOver(averageKmh, limitsKmh);
  return (
    <Strip
      ground={well}
      icon={CHECK_ICONS.section}
      title={t('drive.section.average')}
      limitsKmh={limitsKmh}
    >
      <Numeral
        value={Math.round(averageKmh)}
        unit={overKmh > 0 ? undefined : t('common.kmh')}
        size={numeralSize.strip}
        color={ink}
      />
      {overKmh > 0 && <TooFast kmh={overKmh} />}
    </Strip>
  );
}

function FollowingStrip({ check, distanceM, limitsKmh }: Warning) {
  const { t } = useTranslation();
  const title = t('drive.warning.then', {
    type: t(`common.type.${check.type}`).toLowerCase(),
  });
  return (
    <Strip
      ground={well}
      icon={CHECK_ICONS[check.type]}
      title={title}
      limitsKmh={limitsKmh}
    >
      <DistanceNumeral
        metres={distanceM}
        size={numeralSize.strip}
        color={ink}
      />
    </Strip>
  );
}

/** The limit beside the car's speed, and whatever else must stay in view. */
export function WarningGauges({
  warning: { limitsKmh },
}: {
  warning: Warning;
}) {
  const { scale } = useInstrumentSizes();
  const speedKmh = useStoreValue(selectSpeedKmh);
  const section = useStoreValue(selectSection);
  const following = useStoreValue(selectFollowingWarning);
  return (
    <>
      <Row gap="md">
        <LimitSigns limitsKmh={limitsKmh} size={signSize.warning * scale} />
        <SpeedTile
          speedKmh={speedKmh}
          limitsKmh={limitsKmh}
          size={numeralSize.speed * scale}
        />
      </Row>
      {section && <AverageStrip {...section} />}
      {following && <FollowingStrip {...following} />}
    </>
  );
}
