import { shallowEqual } from 'react-redux';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectHindrances } from '../../../../store/drive/healthSelectors';
import { SyncBanner } from '../../SyncBanner';
import { ProblemBanner } from './ProblemBanner';

export function Hindrances() {
  const hindrances = useStoreValue(selectHindrances, shallowEqual);
  return (
    <>
      {!hindrances.includes('oldData') && <SyncBanner />}
      {hindrances.map(problem => (
        <ProblemBanner key={problem} problem={problem} accent="caution" />
      ))}
    </>
  );
}
