import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Obstacle } from '../../../../domain/outbox/obstacles';
import type { Check } from '../../../../domain/records/check';
import type { VoteKind } from '../../../../domain/records/vote';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { selectMotion } from '../../../store/selectors/driveSelectors';
import {
  selectVoteObstacle,
  type VoteRequest,
} from '../../../store/selectors/outboxSelectors';
import { castVote } from '../../../store/thunks/spotterThunks';

/** Casting votes on one check, and what stands in their way. */
export function useVoting(check: Check) {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const awaitingSignIn = useRef<Omit<VoteRequest, 'check'> | null>(null);
  const [lastTap, setLastTap] = useState({
    kind: 'confirm' as VoteKind,
    met: null as Obstacle | null,
  });
  const obstacle = useStoreValue(
    state => selectVoteObstacle(state, { check, kind: lastTap.kind }),
    shallowEqual,
  );

  async function vote(kind: VoteKind) {
    const met = await dispatch(castVote({ check, kind }));
    if (met?.reason === 'signInRequired') {
      const position = dispatch((_dispatch, getState) =>
        selectMotion(getState()),
      );
      const tap = position ? { position, at: Date.now() } : undefined;
      awaitingSignIn.current = { kind, tap };
      navigation.navigate('Account', { thenReturn: true });
    } else {
      setLastTap({ kind, met });
    }
  }

  // On return that one tap is cast or dropped; its position serves no other.
  const resumeVote = useEffectEvent(async () => {
    const request = awaitingSignIn.current;
    awaitingSignIn.current = null;
    if (request) {
      const met = await dispatch(castVote({ ...request, check }));
      setLastTap({ kind: request.kind, met });
    }
  });
  useEffect(
    () => navigation.addListener('focus', () => resumeVote()),
    [navigation],
  );

  return {
    vote,
    obstacle,
    wasRunInto: obstacle?.reason === lastTap.met?.reason,
  };
}
