import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, layout, Row } from '../../components/common/Layout';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useWaitingQuery } from '../../store/slices/moderationData';
import { size, space } from '../../theme/metrics';
import type { ScreenProps } from '../../types/routes.types';
import { AuditSection } from './AuditSection';
import { CamerasSection } from './cameras/CamerasSection';
import { InboxSection } from './inbox/InboxSection';
import { QueueSection } from './queue/QueueSection';
import { SectionTab } from './SectionTab';
import { UsersSection } from './users/UsersSection';

const SECTIONS = {
  queue: QueueSection,
  cameras: CamerasSection,
  users: UsersSection,
  inbox: InboxSection,
  audit: AuditSection,
};

type SectionName = keyof typeof SECTIONS;

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation();
  const [shown, show] = useState<SectionName>('queue');
  const Section = SECTIONS[shown];
  const { data, refetch } = useWaitingQuery();
  const waiting: Partial<Record<SectionName, number>> = data ?? {};

  return (
    <Column fill>
      <ScreenHeader title={t('moderation.title')} onBack={navigation.goBack} />
      <SafeAreaView edges={['left', 'right']} style={layout.fill}>
        <Column fill style={styles.column}>
          <Row wrap role="tablist" style={styles.tabs}>
            {(Object.keys(SECTIONS) as SectionName[]).map(name => (
              <SectionTab
                key={name}
                label={t(`moderation.sections.${name}`)}
                waiting={waiting[name]}
                selected={name === shown}
                onPress={() => {
                  show(name);
                  void refetch();
                }}
              />
            ))}
          </Row>
          <Section />
        </Column>
      </SafeAreaView>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  tabs: { rowGap: 0, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
