import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, PressableCard, ProgressRing, spacing, Text } from '@/design-system';
import type { PackageVersions } from '@/hooks/content/use-content-packages';
import { usePackageDownload } from '@/hooks/content/use-package-download';
import type { ContentPackage } from '@/services/content/content-package';
import type { Module } from '@domain/learning-content';
import type { ModuleSummary } from '@domain/training-progress';

import { ContentPicture } from '../common/content-picture';

interface ModuleCardProps {
  module: Module;
  summary: ModuleSummary;
  versions: PackageVersions;
  covers: ContentPackage | undefined;
}

export function ModuleCard({ module, summary, versions, covers }: ModuleCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const download = usePackageDownload(versions.latest);

  function describeStatus(): { label: string; icon: IconName; progress: number } {
    const { progress, isPassed, needsRetake, doneLessonIds, nextLesson } = summary;
    if (isPassed) return { label: t('training.passed'), icon: 'check', progress: 1 };
    if (!versions.installed) return download;
    if (needsRetake) return { label: t('training.retake'), icon: 'replay', progress };
    if (!nextLesson) return { label: t('training.quizNext'), icon: 'quiz', progress };
    const counts = { doneCount: doneLessonIds.length, lessonCount: module.lessons.length };
    return { label: t('training.lessonsDone', counts), icon: 'play', progress };
  }

  const status = describeStatus();
  const description = module.isCore ? status.label : `${t('training.optional')} · ${status.label}`;
  return (
    <PressableCard
      label={`${module.title}, ${description}`}
      onPress={() => router.push(`/training/${module.id}`)}
      style={styles.card}
    >
      <ContentPicture installed={covers} path={module.imagePath} size={72} />
      <View style={styles.text}>
        <Text variant="label" scaleLimit="fixed">
          {module.title}
        </Text>
        <Text variant="caption" tone="muted" scaleLimit="control">
          {description}
        </Text>
      </View>
      <ProgressRing progress={status.progress} label={status.label} size={48}>
        <Icon name={status.icon} />
      </ProgressRing>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
});
