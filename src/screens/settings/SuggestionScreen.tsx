import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spotterPayloads } from '../../../domain/contracts/spotterCalls';
import { TEXT_LIMITS } from '../../../domain/records/fields';
import { SUGGESTION_CATEGORIES } from '../../../domain/records/suggestion';
import { SwitchRow } from '../../components/common/ActionRow';
import { BlankState } from '../../components/common/BlankState';
import { Button } from '../../components/common/Button';
import { Choice } from '../../components/common/Choice';
import { FormField } from '../../components/common/FormField';
import { Page } from '../../components/common/Page';
import { SubmitButton } from '../../components/common/SubmitButton';
import { APP_VERSION } from '../../config/appVersion';
import { useRequest } from '../../hooks/useRequest';
import { suggestionSender } from '../../store/thunks/suggestionThunks';
import type { ScreenProps } from '../../types/routes.types';
import { LeaveGuard } from '../LeaveGuard';

const messageSchema = spotterPayloads.sendSuggestion.omit({ actionId: true });

export function SuggestionScreen({
  navigation,
  route,
}: ScreenProps<'Suggestion'>) {
  const { t } = useTranslation();
  const [sendSuggestion] = useState(suggestionSender);
  const [isSent, setSent] = useState(false);
  const { send, ...request } = useRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(messageSchema),
    defaultValues: {
      category: 'idea',
      text: '',
      appVersion: APP_VERSION,
      ...route.params,
    },
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: version } = useController({ control, name: 'appVersion' });
  const submit = handleSubmit(async message =>
    setSent(await send(sendSuggestion(message))),
  );
  const frame = { title: t('suggestion.title'), onBack: navigation.goBack };

  if (isSent) {
    return (
      <Page
        {...frame}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <BlankState
          icon="favorite"
          accent="good"
          title={t('suggestion.thanks.title')}
          text={t('suggestion.thanks.text')}
        />
      </Page>
    );
  }
  return (
    <Page
      {...frame}
      footer={
        <SubmitButton
          label={t('suggestion.send')}
          {...request}
          onPress={submit}
        />
      }
    >
      <Choice
        label={t('suggestion.category')}
        options={SUGGESTION_CATEGORIES}
        value={category.value}
        labelOf={option => t(`suggestion.categories.${option}`)}
        onChange={category.onChange}
      />
      <FormField
        control={control}
        name="text"
        label={t('suggestion.text')}
        placeholder={t('suggestion.placeholder')}
        invalidText={t('suggestion.rule', TEXT_LIMITS.suggestion)}
        countUpTo={TEXT_LIMITS.suggestion.max}
        multiline
        style={styles.message}
      />
      <SwitchRow
        title={t('suggestion.attachVersion')}
        subtitle={t('about.version', { version: APP_VERSION })}
        value={Boolean(version.value)}
        onChange={isOn => version.onChange(isOn ? APP_VERSION : '')}
      />
      <LeaveGuard hasUnsavedInput={Boolean(formState.dirtyFields.text)} />
    </Page>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 180 } });
