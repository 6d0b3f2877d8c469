import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isLive, statusAt } from '../../../../domain/checks/liveness';
import {
  authorsOf,
  textBy,
  wordsOn,
  type Words,
} from '../../../../domain/checks/words';
import type { Check } from '../../../../domain/records/check';
import { CheckCard } from '../../../components/checks/CheckCard';
import { WordsText } from '../../../components/checks/WordsText';
import { Badge } from '../../../components/common/Badge';
import { Divider } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { useStoreValue } from '../../../hooks/useStore';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { moderate } from '../../../store/thunks/moderationThunks';
import { DestructiveButton } from '../DestructiveButton';
import { ReviewButtons } from '../ReviewButtons';
import { useModeration } from '../useModeration';
import { UserLink } from '../users/UserRow';

function RemoveTextButton(text: { checkId: string; authorId: string }) {
  const { t } = useTranslation();
  const { act, busy } = useModeration();
  return (
    <DestructiveButton
      label={t('moderation.text.remove')}
      question={t('moderation.text.question', { returnObjects: true })}
      busy={busy}
      onConfirm={() =>
        act(moderate('removeText', text), t('moderation.text.done'))
      }
    />
  );
}

interface Props {
  check: Check;
  /** Also offers to remove the reporter's text and leave the check. */
  inFull?: boolean;
}

function Author({ check, inFull, author }: Props & { author: Words }) {
  const { authorId, authorName } = author;
  const isReporter = authorId === check.reporterId;
  const isPublic = useStoreValue(state => isLive(check, selectNow(state)));
  return (
    <>
      {!isReporter && <Divider />}
      {authorId && <UserLink userId={authorId} shownAs={authorName} />}
      {wordsOn(check).map(
        (words, index) =>
          words.authorId === authorId && (
            // The reporter's direction is the card's headline.
            <WordsText
              key={index}
              {...words}
              {...(index === 0 && { direction: '' })}
            />
          ),
      )}
      {authorId &&
        isPublic &&
        (inFull || !isReporter) &&
        textBy(check, authorId) !== '' && (
          <RemoveTextButton checkId={check.id} authorId={authorId} />
        )}
    </>
  );
}

/** A check with each text under its author, and what a moderator can do to it. */
export function ReviewCard({
  check,
  inFull,
  children,
}: Props & { children?: ReactNode }) {
  const { t } = useTranslation();
  const now = useStoreValue(selectNow);
  const { flagReason } = check;
  const isClosed = !isLive(check, now);
  return (
    <CheckCard check={check} now={now}>
      {(flagReason || isClosed) && (
        <Row wrap>
          {flagReason && (
            <Badge
              accent="caution"
              icon="flag"
              label={t(`moderation.queue.flag.${flagReason}`)}
            />
          )}
          {isClosed && (
            <Badge label={t(`report.status.${statusAt(check, now)}`)} />
          )}
        </Row>
      )}
      {authorsOf(check).map(author => (
        <Author
          key={author.authorId}
          check={check}
          inFull={inFull}
          author={author}
        />
      ))}
      {check.additions?.length ? <Divider /> : null}
      {children}
      <ReviewButtons check={check} />
    </CheckCard>
  );
}
