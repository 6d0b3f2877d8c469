import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  moderatorPayloads,
  type FoundUser,
} from '../../../../domain/contracts/moderatorCalls';
import type { Profile } from '../../../../domain/records/profile';
import { BlankState } from '../../../components/common/BlankState';
import { Card } from '../../../components/common/Card';
import { Choice } from '../../../components/common/Choice';
import { FormField } from '../../../components/common/FormField';
import { IconButton } from '../../../components/common/IconButton';
import {
  useUserSearchMutation,
  useUsersInfiniteQuery,
  useWaitingQuery,
} from '../../../store/slices/moderationData';
import { space } from '../../../theme/metrics';
import type { UserGroup } from '../../../types/moderation.types';
import { CardList } from '../CardList';
import { LoadState } from '../LoadState';
import { PagedList } from '../PagedList';
import { UserLink, UserRow } from './UserRow';

const userCard = (user: Profile) => (
  <Card>
    <UserRow user={user} />
  </Card>
);

const foundCard = ({ id, email, displayName }: FoundUser) => (
  <Card>
    <UserLink userId={id} remark={email} shownAs={displayName} />
  </Card>
);

function NoUsers() {
  const { t } = useTranslation();
  return (
    <BlankState
      icon="person-search"
      {...t('moderation.users.empty', { returnObjects: true })}
    />
  );
}

function ListedUsers() {
  const { t } = useTranslation();
  const { data: waiting } = useWaitingQuery();
  const [group, setGroup] = useState<UserGroup>(
    waiting?.users ? 'flagged' : 'newest',
  );
  return (
    <PagedList
      pages={useUsersInfiniteQuery(group)}
      renderEntry={userCard}
      blank={
        <BlankState
          icon="task-alt"
          accent="good"
          title={t('moderation.users.nobody')}
        />
      }
      header={
        <Choice<UserGroup>
          label={t('moderation.users.show')}
          options={['newest', 'flagged', 'banned']}
          value={group}
          labelOf={option => t(`moderation.users.groups.${option}`)}
          onChange={setGroup}
        />
      }
    />
  );
}

export function UsersSection() {
  const { t } = useTranslation();
  const [lookUp, found] = useUserSearchMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(moderatorPayloads.lookUpUsers),
    defaultValues: { query: '' },
  });
  // On request only: each look-up is written to the audit trail.
  const search = handleSubmit(({ query }) => lookUp(query));
  const load = {
    isFetching: found.isLoading,
    error: found.error,
    refetch: search,
  };
  return (
    <>
      <View style={styles.search}>
        <FormField
          control={control}
          name="query"
          label={t('moderation.users.search')}
          placeholder={t('moderation.users.searchHint')}
          invalidText={t('moderation.users.searchRule')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChange={({ nativeEvent }) => nativeEvent.text || found.reset()}
          onSubmitEditing={() => search()}
          trailing={
            <IconButton
              icon="search"
              label={t('moderation.users.searchAction')}
              onPress={() => search()}
            />
          }
        />
      </View>
      {found.isUninitialized ? (
        <ListedUsers />
      ) : (
        <CardList
          entries={found.data?.users ?? []}
          renderEntry={foundCard}
          blank={
            <LoadState of={load}>
              <NoUsers />
            </LoadState>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
