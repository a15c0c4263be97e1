import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { Button, EmptyState, Picture, spacing, useIsCompact } from '@/design-system';
import { useToday } from '@/hooks/records/use-today';
import { useVisitSections, type VisitSection } from '@/hooks/visits/use-visit-sections';

import { VisitGroupHeading } from './visit-group-heading';
import { VisitRow } from './visit-row';

export function VisitsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('visits.title')} query={useVisitSections()}>
      {(sections) => (sections.length > 0 ? <VisitList sections={sections} /> : <NoVisits />)}
    </QueryScreen>
  );
}

function VisitList({ sections }: { sections: VisitSection[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isCompact = useIsCompact();
  return (
    <Screen title={t('visits.title')} prompt="visits.voice.intro" isScrollable={false}>
      <SectionList
        sections={sections.map((section) => ({ ...section, key: section.group }))}
        keyExtractor={({ child }) => child.id}
        stickySectionHeadersEnabled={false}
        // Each section's header and empty footer count as items too.
        initialNumToRender={16}
        contentContainerStyle={[styles.list, isCompact && styles.compactList]}
        renderSectionHeader={({ section }) => <VisitGroupHeading section={section} />}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <VisitRow visit={item} today={today} />
          </View>
        )}
      />
    </Screen>
  );
}

function NoVisits(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen
      title={t('visits.title')}
      prompt="visits.voice.empty"
      footer={
        <Button
          icon="child"
          label={t('visits.openChildren')}
          onPress={() => router.replace('/children')}
        />
      }
    >
      <EmptyState
        picture={<Picture name="childWell" size={160} />}
        title={t('visits.emptyTitle')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  compactList: { paddingHorizontal: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
