import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Obstacle } from '../../../../domain/outbox/obstacles';
import { isDrivingSpeed } from '../../../../domain/tracking/parking';
import { Button } from '../../../components/common/Button';
import { layout, Row } from '../../../components/common/Layout';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { selectMotion } from '../../../store/selectors/driveSelectors';
import { selectHeldAction } from '../../../store/selectors/outboxSelectors';
import { selectIsSessionKnown } from '../../../store/slices/sessionSlice';
import { beginReport, reportHere } from '../../../store/thunks/spotterThunks';
import { BlockedSheet } from './BlockedSheet';
import { QueueHint } from './QueueHint';
import { toastObstacle } from './toastObstacle';
import { UndoOffer } from './UndoOffer';

/** One row of the same height in every state, so that the Dashboard never shifts. */
export function ReportButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const isSessionKnown = useStoreValue(selectIsSessionKnown);
  const isMoving = useStoreValue(state =>
    isDrivingSpeed(selectMotion(state)?.speedKmh ?? null),
  );
  const canUndo = useStoreValue(state => Boolean(selectHeldAction(state)));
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
    if (obstacle?.reason === 'signInRequired') {
      openForm();
    } else if (obstacle) {
      // A driver should not have to close anything.
      toastObstacle(obstacle);
    }
  }

  const formButton = {
    label: t('report.open'),
    accent: 'mobile',
    disabled: !isSessionKnown,
    onPress: openForm,
  } as const;
  const buttons = isMoving ? (
    <>
      <Button
        {...formButton}
        icon="edit"
        look="outlined"
        stacked
        style={layout.grow}
      />
      <Button
        {...formButton}
        label={t('report.here')}
        icon="add-location-alt"
        onPress={reportAtOnce}
        style={styles.half}
      />
    </>
  ) : (
    <Button {...formButton} icon="add-location-alt" style={layout.fill} />
  );

  return (
    <>
      <Row style={styles.row}>
        {canUndo ? (
          <UndoOffer />
        ) : (
          <>
            <QueueHint />
            {buttons}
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
  half: { flexBasis: '50%', flexShrink: 1 },
});
