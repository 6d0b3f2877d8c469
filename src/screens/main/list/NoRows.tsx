import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckType } from '../../../../domain/records/check';
import { CHECK_ICONS } from '../../../components/checks/checkIcons';
import { BlankState, BusyState } from '../../../components/common/BlankState';
import { Button } from '../../../components/common/Button';
import { useStoreValue } from '../../../hooks/useStore';
import { selectFirstSyncStatus } from '../../../store/selectors/syncSelectors';
import { RetrySyncButton } from '../RetrySyncButton';

interface Props {
  type: CheckType;
  hiddenCount: number;
  onClearFilters: () => void;
  /** Takes the place of "none yet" during a search. */
  unfound?: ReactElement;
}

/** Says why a segment has no rows, and what to do about it. */
export function NoRows({ type, hiddenCount, onClearFilters, unfound }: Props) {
  const { t } = useTranslation();
  const firstSync = useStoreValue(selectFirstSyncStatus);
  if (firstSync === 'loading') {
    return <BusyState text={t('list.firstSync.loading')} />;
  }
  if (firstSync !== 'done') {
    return (
      <BlankState
        icon="cloud-off"
        accent="caution"
        title={t(`list.firstSync.${firstSync}.title`)}
        text={t(`list.firstSync.${firstSync}.text`)}
      >
        {firstSync === 'unreachable' && <RetrySyncButton />}
      </BlankState>
    );
  }
  return hiddenCount > 0 ? (
    <BlankState
      icon="filter-list-off"
      title={t('list.noMatch.title')}
      text={t('list.noMatch.text', { count: hiddenCount })}
    >
      <Button label={t('common.clear')} icon="close" onPress={onClearFilters} />
    </BlankState>
  ) : (
    (unfound ?? (
      <BlankState
        icon={CHECK_ICONS[type]}
        accent={type}
        title={t(`list.empty.${type}`)}
        text={t(
          type === 'mobile'
            ? 'list.empty.mobileText'
            : 'list.empty.camerasText',
        )}
      />
    ))
  );
}
