import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCertificateStage, LevelTag } from '@/components/common/certificate/level-tag';
import {
  listRequirements,
  RequirementRings,
} from '@/components/common/certificate/requirement-rings';
import {
  Icon,
  ListGroup,
  ListRow,
  PressableCard,
  ProgressRing,
  spacing,
  Text,
  useTheme,
} from '@/design-system';
import { useCertificationStatus } from '@/hooks/certificate/use-certification-status';
import { isPassingScore } from '@domain/certification';
import type { Module } from '@domain/learning-content';
import type { WorkerSummary } from '@domain/team-dashboard';

interface TrainingProgressProps {
  summary: WorkerSummary;
  modules: Module[];
}

function ModuleRow({ module, summary }: { module: Module; summary: WorkerSummary }): ReactElement {
  const { t } = useTranslation();
  const progress = summary.modules.find(({ moduleId }) => moduleId === module.id);
  const total = module.lessons.length;
  const done = Math.min(progress?.lessonsDoneCount ?? 0, total);
  const score = progress?.bestScore ?? null;
  const isPassed = score !== null && isPassingScore(module, score);
  const parts = [
    t('team.lessonsDone', { done, total }),
    score !== null && t('team.quizScore', { score }),
  ];
  return (
    <ListRow
      label={module.title}
      description={progress ? parts.filter(Boolean).join(' · ') : t('team.notStarted')}
      picture={
        <ProgressRing
          progress={isPassed ? 1 : done / (total + 1)}
          label={module.title}
          size={44}
          strokeWidth={5}
        >
          <Icon name={isPassed ? 'check' : 'training'} size={20} />
        </ProgressRing>
      }
    />
  );
}

export function TrainingProgress({ summary, modules }: TrainingProgressProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { colors } = useTheme();
  const status = useCertificationStatus(summary.certification, modules);
  return (
    <>
      <PressableCard
        label={`${t('certificate.title')}, ${t(`certificate.stages.${getCertificateStage(status)}`)}`}
        onPress={() => router.push(`/team/${summary.worker.id}/certificate`)}
      >
        <View style={styles.header}>
          <View style={styles.title}>
            <Text variant="label">{t('certificate.title')}</Text>
            <LevelTag status={status} />
          </View>
          <Icon name="chevronRight" color={colors.textMuted} />
        </View>
        <RequirementRings requirements={listRequirements(status, modules)} />
      </PressableCard>
      <ListGroup title={t('team.trainingHeading')}>
        {modules.map((module) => (
          <ModuleRow key={module.id} module={module} summary={summary} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
