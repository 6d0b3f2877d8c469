import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  signInSchema,
  signUpSchema,
} from '../../../../domain/records/credentials';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { FormField } from '../../../components/common/FormField';
import { IconButton } from '../../../components/common/IconButton';
import { Column, layout } from '../../../components/common/Layout';
import { useRequest } from '../../../hooks/useRequest';
import {
  mailPasswordReset,
  mailSignInLink,
  signIn,
  signUp,
} from '../../../store/thunks/accountThunks';
import { displayNameInput, emailInput } from './accountInputs';

const MODES = ['signIn', 'signUp'] as const;

type Mail = 'link' | 'reset';

export function SignInForm() {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const [isPasswordShown, showPassword] = useState(false);
  const [mailed, setMailed] = useState<{ mail: Mail; email: string } | null>(
    null,
  );
  const { send, busy, error } = useRequest();
  const isNew = mode === 'signUp';
  const { control, handleSubmit, trigger, getValues, clearErrors, setFocus } =
    useForm({
      resolver: zodResolver(isNew ? signUpSchema : signInSchema),
      defaultValues: { email: '', password: '', displayName: '' },
    });

  const submit = handleSubmit(values => {
    setMailed(null);
    return send(isNew ? signUp(values) : signIn(values));
  });

  async function sendMail(mail: Mail) {
    setMailed(null);
    clearErrors();
    // A link needs no name, but one that was typed must be fit to keep.
    const name = (isNew && getValues('displayName').trim()) || null;
    const fields = name ? (['displayName', 'email'] as const) : 'email';
    if (await trigger(fields, { shouldFocus: true })) {
      const { email } = emailSchema.parse(getValues());
      const request =
        mail === 'link'
          ? mailSignInLink(email, name)
          : mailPasswordReset(email);
      setMailed((await send(request)) ? { mail, email } : null);
    }
  }

  const passwordRule = t('account.password.rule', { min: MIN_PASSWORD_LENGTH });
  return (
    <Column gap="lg">
      <ChipRow role="tablist">
        {MODES.map(option => (
          <Chip
            key={option}
            role="tab"
            label={t(`account.mode.${option}`)}
            selected={option === mode}
            onPress={() => {
              setMode(option);
              clearErrors();
            }}
            style={layout.grow}
          />
        ))}
      </ChipRow>
      {isNew && <FormField control={control} {...displayNameInput(t)} />}
      <FormField
        control={control}
        {...emailInput(t)}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('account.password.label')}
        hint={isNew ? passwordRule : undefined}
        invalidText={isNew ? passwordRule : t('account.password.missing')}
        secureTextEntry={!isPasswordShown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        trailing={
          <IconButton
            icon={isPasswordShown ? 'visibility-off' : 'visibility'}
            label={t(`account.password.${isPasswordShown ? 'hide' : 'show'}`)}
            onPress={() => showPassword(!isPasswordShown)}
          />
        }
      />
      {error ? <Banner accent="danger" text={error} /> : null}
      {mailed && (
        <Banner
          accent="good"
          icon="mark-email-read"
          title={t('account.mailed.title')}
          text={t(`account.mailed.${mailed.mail}`, { email: mailed.email })}
        />
      )}
      <Column gap="sm">
        <Button
          label={t(`account.submit.${mode}`)}
          busy={busy}
          onPress={() => submit()}
        />
        <Button
          look="outlined"
          label={t('account.link.ask')}
          disabled={busy}
          onPress={() => sendMail('link')}
        />
        {!isNew && (
          <Button
            look="plain"
            label={t('account.password.forgot')}
            disabled={busy}
            onPress={() => sendMail('reset')}
          />
        )}
      </Column>
    </Column>
  );
}
