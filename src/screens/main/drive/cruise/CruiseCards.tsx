import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { useStoreValue } from '../../../../hooks/useStore';
import {
  selectPhase,
  selectQuietWarning,
} from '../../../../store/selectors/driveSelectors';
import { selectOutage } from '../../../../store/selectors/healthSelectors';
import { space } from '../../../../theme/metrics';
import { KeptReportsBanner } from '../../report/KeptReportsBanner';
import { BackgroundSwitch } from '../BackgroundSwitch';
import { LimitationBanners } from '../health/LimitationBanners';
import { ProblemBanner } from '../health/ProblemBanner';
import { StillThere } from '../StillThere';
import { WarningStrip } from '../warning/WarningStrip';
import { DriveStats } from './DriveStats';
import { NextCheckCard } from './NextCheckCard';
import { SavedRoads } from './SavedRoads';
import { SectionCard } from './SectionCard';
import { SectionResultCard } from './SectionResultCard';
import { SignsFirstNotice } from './SignsFirstNotice';

function QuietWarning() {
  const warning = useStoreValue(selectQuietWarning);
  return warning ? <WarningStrip warning={warning} /> : null;
}

/** The Dashboard between warnings, with what matters most on top. */
export function CruiseCards() {
  const outage = useStoreValue(selectOutage);
  const isDriving = useStoreValue(selectPhase) === 'driving';
  return (
    <>
      <StillThere />
      {outage && (
        <ProblemBanner
          problem={outage}
          accent={outage === 'paused' ? 'caution' : 'danger'}
        />
      )}
      <KeptReportsBanner />
      <SectionResultCard />
      <SectionCard />
      {!outage && <NextCheckCard />}
      <QuietWarning />
      <SignsFirstNotice />
      <LimitationBanners />
      {!isDriving && <SavedRoads />}
      <DriveStats />
      <Card style={styles.switchCard}>
        <BackgroundSwitch hasBanner />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  switchCard: { paddingVertical: space.sm, marginBottom: space.xs },
});
