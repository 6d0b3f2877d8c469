import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../../components/common/ActionRow';
import { Button } from '../../../components/common/Button';
import { RowGroup } from '../../../components/common/RowGroup';
import { toast } from '../../../components/common/Toasts';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { useRequest } from '../../../hooks/useRequest';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { selectUnsentCount } from '../../../store/selectors/outboxSelectors';
import { selectProfile } from '../../../store/slices/sessionSlice';
import { deleteAccount, signOut } from '../../../store/thunks/accountThunks';
import { RenameSheet } from './RenameSheet';

function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { send, ...request } = useRequest();
  async function confirm() {
    if (await send(deleteAccount())) {
      toast('good', t('account.delete.done'));
    }
  }
  return (
    <ConfirmSheet
      title={t('account.delete.title')}
      text={t('account.delete.text')}
      confirmLabel={t('account.delete.confirm')}
      {...request}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

export function AccountActions() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const profile = useStoreValue(selectProfile);
  const unsentCount = useStoreValue(selectUnsentCount);
  const [sheet, setSheet] = useState<'rename' | 'signOut' | 'delete' | null>(
    null,
  );
  const close = () => setSheet(null);
  const leave = () => dispatch(signOut());
  return (
    <>
      <RowGroup icon="manage-accounts" title={t('account.manage')}>
        {profile && (
          <LinkRow
            title={t('account.name.label')}
            subtitle={profile.displayName}
            onPress={() => setSheet('rename')}
          />
        )}
        <LinkRow
          title={t('account.delete.action')}
          subtitle={t('account.delete.summary')}
          onPress={() => setSheet('delete')}
        />
      </RowGroup>
      <Button
        look="outlined"
        accent="danger"
        icon="logout"
        label={t('account.signOut.action')}
        onPress={unsentCount > 0 ? () => setSheet('signOut') : leave}
      />
      {sheet === 'rename' && profile && (
        <RenameSheet profile={profile} onClose={close} />
      )}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
      {sheet === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          text={t('account.signOut.unsent', { count: unsentCount })}
          confirmLabel={t('account.signOut.action')}
          onConfirm={leave}
          onClose={close}
        />
      )}
    </>
  );
}
