import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SUGGESTION_CATEGORIES,
  SUGGESTION_STATUSES,
} from '../../../../domain/records/suggestion';
import { BlankState } from '../../../components/common/BlankState';
import { Choice } from '../../../components/common/Choice';
import { Column } from '../../../components/common/Layout';
import { useInboxInfiniteQuery } from '../../../store/slices/moderationData';
import type { InboxFilter } from '../../../types/moderation.types';
import { PagedList } from '../PagedList';
import { SuggestionCard } from './SuggestionCard';

export function InboxSection() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InboxFilter>({});
  const all = t('moderation.inbox.all');
  const filters = (
    <Column gap="xs">
      <Choice
        label={t('suggestion.category')}
        options={['all', ...SUGGESTION_CATEGORIES]}
        value={filter.category ?? 'all'}
        labelOf={option =>
          option === 'all' ? all : t(`suggestion.categories.${option}`)
        }
        onChange={option =>
          setFilter({
            ...filter,
            category: option === 'all' ? undefined : option,
          })
        }
      />
      <Choice
        label={t('moderation.inbox.status')}
        options={['all', ...SUGGESTION_STATUSES]}
        value={filter.status ?? 'all'}
        labelOf={option =>
          option === 'all' ? all : t(`moderation.inbox.statuses.${option}`)
        }
        onChange={option =>
          setFilter({
            ...filter,
            status: option === 'all' ? undefined : option,
          })
        }
      />
    </Column>
  );
  const pages = useInboxInfiniteQuery(filter);
  return (
    <PagedList
      pages={pages}
      header={filters}
      renderEntry={suggestion => <SuggestionCard suggestion={suggestion} />}
      blank={
        <BlankState
          icon="inbox"
          {...t('moderation.inbox.empty', { returnObjects: true })}
        />
      }
    />
  );
}
