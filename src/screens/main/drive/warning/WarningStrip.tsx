import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Warning } from '../../../../../domain/drive/drive.types';
import { CHECK_ICONS } from '../../../../components/checks/checkIcons';
import { AppText } from '../../../../components/common/AppText';
import { DistanceNumeral } from '../../../../components/instruments/Numeral';
import { Strip } from '../../../../components/instruments/Strip';
import { instrumentPaint, numeralSize } from '../../../../theme/instruments';
import { distanceText } from '../../../../utils/formatting';

const { ink, ground } = instrumentPaint;

interface Props {
  warning: Warning;
  /** Goes beside the distance. */
  remark?: ReactNode;
  action?: ReactNode;
}

/** A warning that does not fill the screen. */
export function WarningStrip({ warning, remark, action }: Props) {
  const { t } = useTranslation();
  const { check, level, distanceM, limitsKmh } = warning;
  const type = t(`common.type.${check.type}`);
  const shared = { icon: CHECK_ICONS[check.type], limitsKmh, action };
  return level === 'quiet' ? (
    <Strip
      {...shared}
      ground={ground.quiet}
      title={t('drive.warning.otherTraffic')}
    >
      <AppText color={ink}>{`${type} · ${distanceText(distanceM)}`}</AppText>
    </Strip>
  ) : (
    <Strip {...shared} ground={ground[check.type]} title={type}>
      <DistanceNumeral metres={distanceM} size={numeralSize.card} color={ink} />
      {remark}
    </Strip>
  );
}
