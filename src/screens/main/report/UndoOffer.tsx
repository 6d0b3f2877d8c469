import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PendingAction } from '../../../../domain/outbox/pendingAction';
import { headingOfSide, type Side } from '../../../../domain/outbox/reportForm';
import { SECOND_MS } from '../../../../domain/time/durations';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import {
  Tappable,
  type TappableProps,
} from '../../../components/common/Tappable';
import { toast } from '../../../components/common/Toasts';
import { GaugeLabel } from '../../../components/instruments/GaugeLabel';
import { usePalette } from '../../../contexts/PaletteContext';
import { useStoreDispatch } from '../../../hooks/useStore';
import {
  chooseSide,
  undoReportHere,
} from '../../../store/thunks/quickReportThunks';
import { radius, size } from '../../../theme/metrics';
import { every } from '../../../utils/disposables';

const ONE_SIDE: Side[] = ['mine', 'other'];

function Receipt({ dueAt }: { dueAt: number }) {
  const { t } = useTranslation();
  const { ink } = usePalette().accents.good;
  const [now, setNow] = useState(Date.now);
  useEffect(() => every(SECOND_MS, () => setNow(Date.now())), []);
  const seconds = Math.max(1, Math.round((dueAt - now) / SECOND_MS));
  return (
    <Row style={styles.receipt}>
      <Row gap="xs" role="status" aria-live="polite">
        <Icon name="check-circle" size={18} color={ink} />
        <GaugeLabel variant="label" color={ink}>
          {t('report.reported')}
        </GaugeLabel>
      </Row>
      <GaugeLabel variant="secondary" color={ink}>
        {t('report.sendsIn', { seconds })}
      </GaugeLabel>
    </Row>
  );
}

function Option({ label, ...control }: TappableProps & { label: string }) {
  const { primary, onPrimary, card, caption, text } = usePalette();
  const isChosen = control['aria-checked'];
  const paint = {
    backgroundColor: isChosen ? primary : card,
    borderColor: isChosen ? primary : caption,
  };
  return (
    <Tappable {...control} style={[styles.option, paint]}>
      <GaugeLabel variant="label" color={isChosen ? onPrimary : text} centred>
        {label}
      </GaugeLabel>
    </Tappable>
  );
}

/** What can still be done with a one-tap report before it is sent. */
export function UndoOffer({
  report,
}: {
  report: Extract<PendingAction, { kind: 'report' }>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { lat, lng, course, heading } = report.payload;
  const sides = course === null ? [] : ONE_SIDE;
  const side =
    sides.find(each => headingOfSide(each, course) === heading) ?? 'both';

  async function undo() {
    if (await dispatch(undoReportHere())) {
      toast('info', t('report.undone'));
    }
  }

  async function openForm() {
    if (await dispatch(undoReportHere())) {
      const at = report.createdAt;
      navigation.navigate('ReportCheck', {
        heldAt: {
          lat,
          lng,
          at,
          courseDeg: course,
          speedKmh: null,
          sustainedKmh: 0,
        },
        tappedAt: at,
        takenOver: { side },
      });
    }
  }

  return (
    <Column fill>
      <Receipt key={report.dueAt} dueAt={report.dueAt} />
      <Row gap="xs" style={styles.options}>
        <Option label={t('report.undo')} onPress={undo} />
        {sides.map(each => (
          <Option
            key={each}
            label={t(`report.side.${each}`)}
            role="checkbox"
            aria-checked={each === side}
            onPress={() => dispatch(chooseSide(each === side ? 'both' : each))}
          />
        ))}
        <Option label={t('report.details')} onPress={openForm} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  receipt: { justifyContent: 'space-between' },
  options: { alignItems: 'stretch' },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: size.target,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
