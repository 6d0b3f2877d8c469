import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState, BusyState } from '../../components/common/BlankState';
import { Button } from '../../components/common/Button';
import { failureText } from '../../utils/failureText';

export interface Load {
  isFetching: boolean;
  error?: unknown;
  refetch(): unknown;
}

/** Stands in for its children while a load runs or after it has failed. */
export function LoadState({
  of: load,
  children,
}: {
  of: Load;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  if (load.isFetching) {
    return <BusyState />;
  }
  if (!load.error) {
    return children;
  }
  return (
    <BlankState
      icon="cloud-off"
      accent="caution"
      title={t('moderation.notLoaded')}
      text={failureText(load.error)}
    >
      <Button label={t('common.tryAgain')} onPress={() => load.refetch()} />
    </BlankState>
  );
}
