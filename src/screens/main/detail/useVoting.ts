import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Point } from '../../../../domain/geo/sphere';
import type { Obstacle } from '../../../../domain/outbox/obstacles';
import type { Check } from '../../../../domain/records/check';
import type { VoteKind } from '../../../../domain/records/vote';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { selectMotion } from '../../../store/selectors/driveSelectors';
import { selectVoteObstacle } from '../../../store/selectors/outboxSelectors';
import { castVote } from '../../../store/thunks/spotterThunks';

/** Casting votes on one check, and what stands in their way. */
export function useVoting(check: Check) {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  /** Where the user tapped before being sent to sign in. */
  const [heldAt, setHeldAt] = useState<Point | null>(null);
  const [lastTap, setLastTap] = useState({
    kind: 'confirm' as VoteKind,
    met: null as Obstacle | null,
  });
  const obstacle = useStoreValue(
    state => selectVoteObstacle(state, { check, kind: lastTap.kind, heldAt }),
    shallowEqual,
  );

  async function vote(kind: VoteKind) {
    const met = await dispatch(castVote({ check, kind, heldAt }));
    if (met?.reason === 'signInRequired') {
      setHeldAt(dispatch((_dispatch, getState) => selectMotion(getState())));
      navigation.navigate('Account', { thenReturn: true });
    } else {
      setHeldAt(null);
      setLastTap({ kind, met });
    }
  }

  return {
    vote,
    obstacle,
    wasRunInto: obstacle?.reason === lastTap.met?.reason,
  };
}
