import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { Stage } from '../../../components/common/Stage';
import { usePalette } from '../../../contexts/PaletteContext';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import {
  selectHasPassingCard,
  selectOpenFullWarning,
  selectPhase,
} from '../../../store/selectors/driveSelectors';
import { dashboardFocusChanged } from '../../../store/slices/driveSlice';
import { ReportButtons } from '../report/ReportButtons';
import { CruiseCards } from './cruise/CruiseCards';
import { SpeedHero } from './cruise/SpeedHero';
import { Countdown } from './warning/Countdown';
import { WarningGauges } from './warning/WarningGauges';

function WhileInView() {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    dispatch(dashboardFocusChanged(true));
    return () => {
      dispatch(dashboardFocusChanged(false));
    };
  }, [dispatch]);
  return <StatusBar barStyle="light-content" />;
}

const reportButtons = <ReportButtons />;

export function DriveScreen() {
  const isFocused = useIsFocused();
  const { hero, grounds } = usePalette();
  const phase = useStoreValue(selectPhase);
  const warning = useStoreValue(selectOpenFullWarning);
  const cruise = useStoreValue(selectHasPassingCard) ? 'passed' : phase;
  return (
    <>
      {isFocused && <WhileInView />}
      <Stage
        isAboveTabs
        scene={warning ? 'warning' : cruise}
        ground={warning ? grounds[warning.check.type] : hero}
        isBare={warning !== undefined}
        lead={
          warning ? (
            <Countdown key={warning.check.id} warning={warning} />
          ) : (
            <SpeedHero />
          )
        }
        footer={reportButtons}
      >
        {warning ? <WarningGauges warning={warning} /> : <CruiseCards />}
      </Stage>
    </>
  );
}
