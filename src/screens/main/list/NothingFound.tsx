import { useTranslation } from 'react-i18next';
import {
  CHECK_TYPES,
  type Check,
  type CheckType,
} from '../../../../domain/records/check';
import { CHECK_ICONS } from '../../../components/checks/checkIcons';
import { AppText } from '../../../components/common/AppText';
import { BlankState } from '../../../components/common/BlankState';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';

interface Props {
  type: CheckType;
  query: string;
  found: Record<CheckType, readonly Check[]>;
  onShow: (type: CheckType) => void;
}

/** Leads to the segments that do have a match. It keeps above the keyboard. */
export function NothingFound({ type, query, found, onShow }: Props) {
  const { t } = useTranslation();
  const others = CHECK_TYPES.filter(other => found[other].length > 0);
  const segment = t(`common.typeShort.${type}`);
  return (
    <Column gap="md">
      {others.length === 0 ? (
        <BlankState
          icon="search-off"
          title={t('list.search.none', { query })}
          text={t('list.search.noneText')}
        />
      ) : (
        <AppText muted centred>
          {t('list.search.elsewhere', { segment, query })}
        </AppText>
      )}
      {others.map(other => (
        <Button
          key={other}
          look="outlined"
          accent={other}
          icon={CHECK_ICONS[other]}
          label={t(`list.search.found.${other}`, {
            count: found[other].length,
          })}
          onPress={() => onShow(other)}
        />
      ))}
    </Column>
  );
}
