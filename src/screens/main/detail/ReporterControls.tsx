import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { authorsOf, type Words } from '../../../../domain/checks/words';
import { complaintAbout } from '../../../../domain/moderation/complaints';
import type { Check } from '../../../../domain/records/check';
import { WordsText } from '../../../components/checks/WordsText';
import { LinkRow, SwitchRow } from '../../../components/common/ActionRow';
import { Card, Divider } from '../../../components/common/Card';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStoreValue } from '../../../hooks/useStore';
import { selectUserId } from '../../../store/selectors/outboxSelectors';
import { FactCard } from './FactCard';

/** Complaining about what another user wrote, and hiding it. */
function AuthorControls({
  check,
  authorId,
}: {
  check: Check;
  authorId: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ hiddenReporterIds }, change] = usePreferences();
  const others = hiddenReporterIds.filter(hiddenId => hiddenId !== authorId);
  return (
    <>
      <LinkRow
        title={t('detail.userText.complain')}
        onPress={() =>
          navigation.navigate('Suggestion', {
            subject: complaintAbout(check, authorId),
          })
        }
      />
      <Divider />
      <SwitchRow
        title={t('detail.userText.hide')}
        subtitle={t('detail.userText.hideHint')}
        value={hiddenReporterIds.includes(authorId)}
        onChange={isHidden =>
          change({
            hiddenReporterIds: isHidden ? [...others, authorId] : others,
          })
        }
      />
    </>
  );
}

function AuthorCard({ check, author }: { check: Check; author: Words }) {
  const { t } = useTranslation();
  const { authorId, authorName } = author;
  const userId = useStoreValue(selectUserId);
  const isHidden = useStoreValue(({ preferences }) =>
    preferences.hiddenReporterIds.some(id => id === authorId),
  );
  const added = check.additions?.filter(words => words.authorId === authorId);
  const controls = authorId !== null && authorId !== userId && (
    <AuthorControls check={check} authorId={authorId} />
  );
  if (!added?.length) {
    return controls && <Card>{controls}</Card>;
  }
  return (
    <FactCard
      icon="add-comment"
      title={
        isHidden
          ? t('detail.origin.hidden')
          : t('detail.userText.addedBy', { name: authorName })
      }
    >
      {!isHidden &&
        added.map((words, index) => <WordsText key={index} {...words} />)}
      {controls && <Divider />}
      {controls}
    </FactCard>
  );
}

/** Everyone who wrote on a report, with what later reporters added. */
export const ReporterControls = ({ check }: { check: Check }) =>
  authorsOf(check).map(author => (
    <AuthorCard key={author.authorId} check={check} author={author} />
  ));
