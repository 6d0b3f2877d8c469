import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Obstacle } from '../../../../domain/outbox/obstacles';
import { Button } from '../../../components/common/Button';
import { layout, Row } from '../../../components/common/Layout';
import { toast } from '../../../components/common/Toasts';
import { usePalette } from '../../../contexts/PaletteContext';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { selectIsAtSpeed } from '../../../store/selectors/driveSelectors';
import { selectHeldAction } from '../../../store/selectors/outboxSelectors';
import { selectIsSessionKnown } from '../../../store/slices/sessionSlice';
import { reportHere } from '../../../store/thunks/quickReportThunks';
import { beginReport } from '../../../store/thunks/spotterThunks';
import { reportHereText } from '../../../utils/obstacleText';
import { BlockedSheet } from './BlockedSheet';
import { QueueHint } from './QueueHint';
import { UndoOffer } from './UndoOffer';

/** One row of the same height in every state, so that the Dashboard never shifts. */
export function ReportButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { isDark } = usePalette();
  const isSessionKnown = useStoreValue(selectIsSessionKnown);
  const isAtSpeed = useStoreValue(selectIsAtSpeed);
  const held = useStoreValue(selectHeldAction);
  const [blocker, setBlocker] = useState<Obstacle | null>(null);

  function openForm() {
    const { obstacle, heldAt } = dispatch(beginReport());
    if (obstacle && obstacle.reason !== 'signInRequired') {
      setBlocker(obstacle);
      return;
    }
    navigation.navigate('ReportCheck', { heldAt, tappedAt: Date.now() });
    if (obstacle) {
      navigation.navigate('Account', { thenReturn: true });
    }
  }

  async function reportAtOnce() {
    const obstacle = await dispatch(reportHere());
    if (obstacle) {
      // A driver should not have to close anything.
      const { title, text } = reportHereText(obstacle);
      toast(
        obstacle.reason === 'signInRequired' ? 'info' : 'danger',
        title,
        text,
      );
    }
  }

  return (
    <>
      <Row style={styles.row}>
        {held ? (
          <UndoOffer report={held} />
        ) : (
          <>
            <QueueHint />
            <Button
              label={t(isAtSpeed ? 'report.here' : 'report.open')}
              icon="add-location-alt"
              accent="mobile"
              // Filled, it would be the brightest thing in the car.
              look={isDark ? 'outlined' : 'filled'}
              disabled={!isSessionKnown}
              onPress={isAtSpeed ? reportAtOnce : openForm}
              style={layout.fill}
            />
          </>
        )}
      </Row>
      {blocker && (
        <BlockedSheet obstacle={blocker} onClose={() => setBlocker(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 68, alignItems: 'stretch' },
});
