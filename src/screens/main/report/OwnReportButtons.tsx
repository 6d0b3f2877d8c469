import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLive } from '../../../../domain/checks/liveness';
import type { Check } from '../../../../domain/records/check';
import { Button } from '../../../components/common/Button';
import { layout, Row } from '../../../components/common/Layout';
import { useStoreValue } from '../../../hooks/useStore';
import {
  selectMayWithdraw,
  selectUserId,
} from '../../../store/selectors/outboxSelectors';
import { selectNow } from '../../../store/selectors/timeSelectors';
import { WithdrawSheet } from './WithdrawSheet';

/** What a reporter can still do with a live report; nothing for anyone else. */
export function OwnReportButtons({ check }: { check: Check }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const mayWithdraw = useStoreValue(state => selectMayWithdraw(state, check));
  const mayAmend = useStoreValue(
    state =>
      check.reporterId !== null &&
      check.reporterId === selectUserId(state) &&
      isLive(check, selectNow(state)),
  );
  if (!mayAmend) {
    return null;
  }
  const isComplete =
    check.roadNumber && check.direction && check.hectometre !== null;
  return (
    <Row wrap>
      <Button
        label={t(isComplete ? 'report.amend.edit' : 'report.amend.open')}
        look="outlined"
        onPress={() => navigation.navigate('AmendReport', { check })}
        style={layout.grow}
      />
      {mayWithdraw && (
        <Button
          label={t('report.withdraw.open')}
          look="outlined"
          accent="danger"
          onPress={() => setAsking(true)}
          style={layout.grow}
        />
      )}
      {isAsking && (
        <WithdrawSheet check={check} onClose={() => setAsking(false)} />
      )}
    </Row>
  );
}
