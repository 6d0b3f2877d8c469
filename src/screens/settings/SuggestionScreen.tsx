import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { banRefusal } from '../../../domain/accounts/bans';
import { isWaiting, messageSchema } from '../../../domain/outbox/pendingAction';
import { TEXT_LIMITS } from '../../../domain/records/fields';
import { SUGGESTION_CATEGORIES } from '../../../domain/records/suggestion';
import { ComplaintQuote } from '../../components/checks/ComplaintQuote';
import { SwitchRow } from '../../components/common/ActionRow';
import { Banner } from '../../components/common/Banner';
import { BlankState } from '../../components/common/BlankState';
import { Button } from '../../components/common/Button';
import { Choice } from '../../components/common/Choice';
import { FormField } from '../../components/common/FormField';
import { Page } from '../../components/common/Page';
import { SubmitButton } from '../../components/common/SubmitButton';
import { APP_VERSION } from '../../config/appVersion';
import { useStoreValue } from '../../hooks/useStore';
import { selectNow } from '../../store/selectors/timeSelectors';
import { selectProfile } from '../../store/slices/sessionSlice';
import type { ScreenProps } from '../../types/routes.types';
import { refusalText } from '../../utils/failureText';
import { LeaveGuard } from '../LeaveGuard';
import { QueuedCard } from '../main/report/QueuedCard';
import { useSuggestion } from './useSuggestion';

export function SuggestionScreen({
  navigation,
  route,
}: ScreenProps<'Suggestion'>) {
  const { t } = useTranslation();
  const subject = route.params?.subject;
  const ban = useStoreValue(state => {
    const profile = selectProfile(state);
    return profile && banRefusal(profile, selectNow(state));
  }, shallowEqual);
  const isAppeal = ban !== null;
  const isComplaint = isAppeal || subject !== undefined;
  const { send, action, hasArrived, ...request } = useSuggestion(isAppeal);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(messageSchema),
    defaultValues: { category: 'idea', text: '', appVersion: APP_VERSION },
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: version } = useController({ control, name: 'appVersion' });
  const submit = handleSubmit(message =>
    send(
      isComplaint ? { ...message, category: 'complaint', subject } : message,
    ),
  );
  const kind = subject ? 'categories.complaint' : 'title';
  const prompt = subject ? 'complaintPlaceholder' : 'placeholder';
  const frame = {
    title: t(isAppeal ? 'report.contribution.appeal' : `suggestion.${kind}`),
    onBack: navigation.goBack,
  };

  // Discarding one that is held up leads back to the form, with its text.
  if (hasArrived || (action && !request.busy)) {
    return (
      <Page
        {...frame}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        {(!action || isWaiting(action)) && (
          <BlankState
            icon={isComplaint ? 'mail' : 'favorite'}
            accent="good"
            title={t('suggestion.thanks.title')}
            text={t(`suggestion.thanks.${action ? 'queued' : 'text'}`)}
          />
        )}
        {action && <QueuedCard action={action} />}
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
          disabled={request.error !== null}
          onPress={submit}
        />
      }
    >
      {ban && (
        <Banner
          accent="info"
          title={refusalText(ban)}
          text={t('suggestion.appeal.rule')}
        />
      )}
      {subject && <ComplaintQuote {...subject} />}
      {!isComplaint && (
        <Choice
          label={t('suggestion.category')}
          options={SUGGESTION_CATEGORIES}
          value={category.value}
          labelOf={option => t(`suggestion.categories.${option}`)}
          onChange={category.onChange}
        />
      )}
      <FormField
        control={control}
        name="text"
        label={t('suggestion.text')}
        placeholder={t(
          `suggestion.${isAppeal ? 'appeal.placeholder' : prompt}`,
        )}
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
      <LeaveGuard
        hasUnsavedInput={!action && Boolean(formState.dirtyFields.text)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 180 } });
