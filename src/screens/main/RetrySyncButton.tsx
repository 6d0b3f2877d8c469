import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { refreshChecks } from '../../store/thunks/syncThunks';

export function RetrySyncButton() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  return (
    <Button
      label={t('common.tryAgain')}
      icon="refresh"
      busy={useStoreValue(state => state.checks.isRefreshing)}
      onPress={() => dispatch(refreshChecks())}
    />
  );
}
