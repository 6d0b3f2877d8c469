import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  SectionProgress,
  Warning,
} from '../../../../../domain/drive/drive.types';
import { CHECK_ICONS } from '../../../../components/checks/checkIcons';
import { Icon, type IconName } from '../../../../components/common/Icon';
import { layout, Row } from '../../../../components/common/Layout';
import { GaugeLabel } from '../../../../components/instruments/GaugeLabel';
import { LimitSigns } from '../../../../components/instruments/LimitSigns';
import { Numeral } from '../../../../components/instruments/Numeral';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectAside } from '../../../../store/selectors/driveSelectors';
import {
  instrumentPaint,
  numeralSize,
  signSize,
} from '../../../../theme/instruments';
import { radius, size, space } from '../../../../theme/metrics';
import { averageText } from '../../../../utils/sectionWording';
import { DistanceAhead } from './DistanceAhead';

const { ink, well, alarm } = instrumentPaint;

interface LineProps {
  icon: IconName;
  title: string;
  color: string;
  limitsKmh: readonly number[];
  children: ReactNode;
}

const Line = ({ icon, title, color, limitsKmh, children }: LineProps) => (
  <Row accessible style={styles.line}>
    <Icon name={icon} size={20} color={color} />
    <GaugeLabel variant="label" color={color} style={layout.fill}>
      {title}
    </GaugeLabel>
    {children}
    <LimitSigns limitsKmh={limitsKmh} size={signSize.aside} />
  </Row>
);

function Average({
  averageKmh,
  averageSince,
  overKmh,
  limitsKmh,
}: SectionProgress) {
  const { t } = useTranslation();
  const isOver = overKmh > 0;
  const color = isOver ? alarm : ink;
  return (
    <Line
      icon={isOver ? 'warning' : CHECK_ICONS.section}
      title={t(
        averageSince === null
          ? 'drive.section.averageShort'
          : 'drive.section.averagePartial',
      )}
      color={color}
      limitsKmh={limitsKmh}
    >
      <Numeral
        value={averageText(averageKmh)}
        size={numeralSize.aside}
        color={color}
      />
    </Line>
  );
}

function Following({ check, distanceM, limitsKmh }: Warning) {
  const { t } = useTranslation();
  const title = t('drive.warning.then', {
    type: t(`common.typeShort.${check.type}`).toLowerCase(),
  });
  return (
    <Line
      icon={CHECK_ICONS[check.type]}
      title={title}
      color={ink}
      limitsKmh={limitsKmh}
    >
      <DistanceAhead metres={distanceM} size={numeralSize.aside} color={ink} />
    </Line>
  );
}

/** One line below a warning, for what it would otherwise hide. */
export function Aside() {
  const aside = useStoreValue(selectAside);
  if (!aside) {
    return null;
  }
  return 'averageKmh' in aside ? (
    <Average {...aside} />
  ) : (
    <Following {...aside} />
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: well,
  },
});
