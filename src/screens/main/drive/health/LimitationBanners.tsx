import { shallowEqual } from 'react-redux';
import { useStoreValue } from '../../../../hooks/useStore';
import { selectLimitations } from '../../../../store/selectors/healthSelectors';
import { SyncBanner } from '../../SyncBanner';
import { ProblemBanner } from './ProblemBanner';

export function LimitationBanners() {
  const limitations = useStoreValue(selectLimitations, shallowEqual);
  return (
    <>
      {!limitations.includes('oldData') && <SyncBanner />}
      {limitations.map(problem => (
        <ProblemBanner key={problem} problem={problem} accent="caution" />
      ))}
    </>
  );
}
