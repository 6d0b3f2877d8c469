import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../../domain/time/durations';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Column, layout, Row } from '../../../components/common/Layout';
import { toast } from '../../../components/common/Toasts';
import { usePalette } from '../../../contexts/PaletteContext';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { selectHeldAction } from '../../../store/selectors/outboxSelectors';
import { undoReportHere } from '../../../store/thunks/spotterThunks';
import { radius } from '../../../theme/metrics';
import { every } from '../../../utils/disposables';

function useSecondsLeft(): number {
  const dueAt = useStoreValue(state => selectHeldAction(state)?.dueAt ?? 0);
  const [now, setNow] = useState(Date.now);
  useEffect(() => every(SECOND_MS, () => setNow(Date.now())), []);
  return Math.max(1, Math.round((dueAt - now) / SECOND_MS));
}

/** Undo keeps clear of where "Report here" was, so a double tap undoes nothing. */
export function UndoOffer() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { ink, tint } = usePalette().accents.good;
  const seconds = useSecondsLeft();

  async function undo() {
    if (await dispatch(undoReportHere())) {
      toast('info', t('report.undone'));
    }
  }

  return (
    <>
      <Button
        label={t('report.undo')}
        icon="undo"
        accent="neutral"
        onPress={undo}
        style={styles.undo}
      />
      <Column
        fill
        style={[styles.receipt, { backgroundColor: tint, borderColor: ink }]}
      >
        <Row gap="xs" role="status" aria-live="polite">
          <Icon name="check-circle" size={20} color={ink} />
          <AppText variant="card" color={ink} style={layout.shrink}>
            {t('report.reported')}
          </AppText>
        </Row>
        <AppText variant="caption" color={ink} centred>
          {t('report.sendsIn', { seconds })}
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  undo: { flexBasis: '50%' },
  receipt: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
