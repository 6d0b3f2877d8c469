import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailSchema } from '../../../../domain/records/credentials';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { BusyState } from '../../../components/common/BlankState';
import { Button } from '../../../components/common/Button';
import { FormField } from '../../../components/common/FormField';
import { Column } from '../../../components/common/Layout';
import { useRequest } from '../../../hooks/useRequest';
import { useStoreDispatch, useStoreValue } from '../../../hooks/useStore';
import { sessionChanged } from '../../../store/slices/sessionSlice';
import { signInByLink } from '../../../store/thunks/accountThunks';
import { emailInput } from './accountInputs';

/** Finishes a sign-in by link. Another phone than the one that asked needs the address. */
export function LinkSignIn({ link }: { link: string }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const knownEmail = useStoreValue(state => state.session.linkEmail);
  const { send, busy, error } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: knownEmail ?? '' },
  });
  const submit = handleSubmit(({ email }) => send(signInByLink(email, link)));

  useEffect(() => {
    if (knownEmail) {
      void send(signInByLink(knownEmail, link));
    }
  }, [knownEmail, link, send]);

  if (busy) {
    return <BusyState text={t('account.link.busy')} />;
  }
  return (
    <Column gap="lg">
      {error ? (
        <Banner accent="danger" text={error} />
      ) : (
        <AppText>{t('account.link.confirm')}</AppText>
      )}
      <FormField
        control={control}
        {...emailInput(t)}
        onSubmitEditing={() => submit()}
      />
      <Column gap="sm">
        <Button label={t('account.submit.signIn')} onPress={() => submit()} />
        <Button
          look="outlined"
          label={t('account.link.otherWay')}
          onPress={() => dispatch(sessionChanged({ openedLink: null }))}
        />
      </Column>
    </Column>
  );
}
