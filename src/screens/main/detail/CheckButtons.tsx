import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { statusAt } from '../../../../domain/checks/liveness';
import type { Obstacle } from '../../../../domain/outbox/obstacles';
import type { Check } from '../../../../domain/records/check';
import type { VoteKind } from '../../../../domain/records/vote';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { toast } from '../../../components/common/Toasts';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import {
  selectHasDone,
  selectMayWithdraw,
} from '../../../store/selectors/outboxSelectors';
import { selectIsSessionKnown } from '../../../store/slices/sessionSlice';
import { openShareSheet } from '../../../store/thunks/shareThunks';
import { shareText } from '../../../utils/checkWording';
import { obstacleText } from '../../../utils/obstacleText';
import { WithdrawSheet } from '../report/WithdrawSheet';
import { useVoting } from './useVoting';

const VOTE_LOOKS = {
  confirm: { icon: 'thumb-up', accent: 'good', look: 'filled' },
  gone: { icon: 'thumb-down', accent: 'danger', look: 'outlined' },
} as const;

interface VoteButtonProps {
  check: Check;
  kind: VoteKind;
  onPress: () => void;
}

/** Stays tappable when a vote would be refused, so that a tap can say why. */
function VoteButton({ check, kind, onPress }: VoteButtonProps) {
  const { t } = useTranslation();
  const isSessionKnown = useStoreValue(selectIsSessionKnown);
  const isCast = useStoreValue(state => selectHasDone(state, kind, check.id));
  return (
    <Button
      {...VOTE_LOOKS[kind]}
      stacked
      label={t(`detail.${isCast ? 'voted' : 'vote'}.${kind}`)}
      disabled={isCast || !isSessionKnown}
      onPress={onPress}
      style={styles.button}
    />
  );
}

/** A quiet line beforehand, and a banner once a tap has run into it. */
function ObstacleNotice({
  obstacle,
  wasRunInto,
}: {
  obstacle: Obstacle;
  wasRunInto: boolean;
}) {
  const { title, text } = obstacleText(obstacle);
  if (wasRunInto) {
    return <Banner accent="danger" title={title} text={text} />;
  }
  return text ? (
    <AppText variant="caption" muted centred>
      {text}
    </AppText>
  ) : null;
}

export function CheckButtons({ check, now }: { check: Check; now: number }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { vote, obstacle, wasRunInto } = useVoting(check);
  const mayWithdraw = useStoreValue(state => selectMayWithdraw(state, check));
  const [isWithdrawing, setWithdrawing] = useState(false);
  const status = statusAt(check, now);
  const share = () =>
    dispatch(openShareSheet(shareText(check, now))).catch(() =>
      toast('danger', t('detail.shareFailed')),
    );

  if (status !== 'active' && status !== 'pending') {
    return (
      <Banner
        accent="caution"
        icon="location-off"
        title={t(`detail.status.${status}.title`)}
        text={t(`detail.status.${status}.text`)}
      />
    );
  }
  return (
    <>
      {obstacle && (
        <ObstacleNotice obstacle={obstacle} wasRunInto={wasRunInto} />
      )}
      <Row wrap style={styles.buttons}>
        <VoteButton
          check={check}
          kind="confirm"
          onPress={() => vote('confirm')}
        />
        <VoteButton
          check={check}
          kind="gone"
          onPress={() => (mayWithdraw ? setWithdrawing(true) : vote('gone'))}
        />
        <Button
          stacked
          look="outlined"
          icon="share"
          label={t('detail.share')}
          onPress={share}
          style={styles.button}
        />
      </Row>
      {isWithdrawing && (
        <WithdrawSheet check={check} onClose={() => setWithdrawing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: { flexGrow: 1, minWidth: '30%' },
});
