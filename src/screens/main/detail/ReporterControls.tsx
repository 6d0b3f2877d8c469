import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { checkLabel } from '../../../../domain/moderation/checkLabel';
import type { Check } from '../../../../domain/records/check';
import { LinkRow, SwitchRow } from '../../../components/common/ActionRow';
import { Card, Divider } from '../../../components/common/Card';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStoreValue } from '../../../hooks/useStore';
import { selectUserId } from '../../../store/selectors/outboxSelectors';

/** Complaining about what another user wrote, and hiding it. */
export function ReporterControls({ check }: { check: Check }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useStoreValue(selectUserId);
  const [{ hiddenReporterIds }, change] = usePreferences();
  const { id, reporterId, note } = check;
  if (reporterId === null || reporterId === userId) {
    return null;
  }

  // Without the reporter's name, which would outlast their account.
  function complain() {
    const lines = [
      t('detail.userText.complaint', { label: checkLabel(check), id }),
      note && t('detail.userText.complaintNote', { note }),
      t('detail.userText.complaintReason'),
    ];
    navigation.navigate('Suggestion', {
      category: 'complaint',
      text: lines.filter(Boolean).join('\n'),
    });
  }

  const others = hiddenReporterIds.filter(hiddenId => hiddenId !== reporterId);
  return (
    <Card>
      <LinkRow title={t('detail.userText.complain')} onPress={complain} />
      <Divider />
      <SwitchRow
        title={t('detail.userText.hide')}
        subtitle={t('detail.userText.hideHint')}
        value={hiddenReporterIds.includes(reporterId)}
        onChange={isHidden =>
          change({
            hiddenReporterIds: isHidden ? [...others, reporterId] : others,
          })
        }
      />
    </Card>
  );
}
