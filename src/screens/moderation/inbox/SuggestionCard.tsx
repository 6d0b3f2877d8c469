import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Suggestion } from '../../../../domain/records/suggestion';
import { ComplaintQuote } from '../../../components/checks/ComplaintQuote';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { layout, Row } from '../../../components/common/Layout';
import { moderate } from '../../../store/thunks/moderationThunks';
import { dateTimeText } from '../../../utils/formatting';
import { useModeration } from '../useModeration';

const EDGES = {
  idea: 'info',
  problem: 'caution',
  complaint: 'danger',
} as const;
const STATUS_ACCENTS = { new: 'info', read: 'neutral', done: 'good' } as const;
const NEXT_STATUSES = {
  new: ['read', 'done'],
  read: ['done'],
  done: [],
} as const;

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { act, busy } = useModeration();
  const { id, userId, category, status, appVersion, subject } = suggestion;
  const userChip = (label: string, whom?: string | null) =>
    whom ? (
      <Chip
        label={label}
        onPress={() => navigation.navigate('ModeratedUser', { userId: whom })}
      />
    ) : null;
  const facts = [
    dateTimeText(suggestion.createdAt),
    appVersion && t('about.version', { version: appVersion }),
    subject && t('moderation.inbox.asSeen'),
    !userId && t('moderation.inbox.anonymous'),
  ];
  return (
    <Card role="article" edge={EDGES[category]}>
      <Row>
        <AppText variant="card" style={layout.fill}>
          {suggestion.isAppeal
            ? t('report.contribution.appeal')
            : t(`suggestion.categories.${category}`)}
        </AppText>
        <Badge
          accent={STATUS_ACCENTS[status]}
          label={t(`moderation.inbox.statuses.${status}`)}
        />
      </Row>
      {subject && <ComplaintQuote {...subject} />}
      <AppText selectable>{suggestion.text}</AppText>
      <AppText variant="caption" muted>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {(status !== 'done' || userId !== null || subject) && (
        <ChipRow>
          {NEXT_STATUSES[status].map(next => (
            <Chip
              key={next}
              label={t(`moderation.inbox.mark.${next}`)}
              disabled={busy}
              onPress={() =>
                act(
                  moderate('markSuggestion', {
                    suggestionId: id,
                    status: next,
                  }),
                )
              }
            />
          ))}
          {subject && (
            <Chip
              label={t('detail.title')}
              onPress={() =>
                navigation.navigate('ModeratedCheck', {
                  checkId: subject.checkId,
                })
              }
            />
          )}
          {userChip(t('moderation.inbox.author'), subject?.authorId)}
          {userChip(t('moderation.inbox.sender'), userId)}
        </ChipRow>
      )}
    </Card>
  );
}
