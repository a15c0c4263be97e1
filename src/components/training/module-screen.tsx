import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DoneMark } from '@/components/common/done-mark';
import {
  Button,
  ListGroup,
  ListRow,
  Picture,
  ProgressRing,
  radius,
  useSizeByHeight,
} from '@/design-system';
import type { VoiceKey } from '@/locales';
import type { ModuleSummary } from '@domain/training-progress';

import {
  getStepHref,
  type InstalledModuleProps,
  InstalledModuleScreen,
} from './installed-module-screen';
import { ContentPicture } from '../common/content-picture';
import { PackageStorageControls } from '../common/package-storage-controls';
import { Screen } from '../common/screen';

export function ModuleScreen(): ReactElement {
  return <InstalledModuleScreen>{(props) => <ModuleOverview {...props} />}</InstalledModuleScreen>;
}

function getPromptKey({ needsRetake, isPassed, nextLesson }: ModuleSummary): VoiceKey {
  if (needsRetake) return 'training.voice.retake';
  if (isPassed) return 'training.voice.modulePassed';
  return nextLesson ? 'training.voice.nextLesson' : 'training.voice.quizNext';
}

function ModuleOverview({
  module,
  summary,
  installed,
  latest,
}: InstalledModuleProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const coverSize = useSizeByHeight({ compact: 80, regular: 112, tall: 240 });
  const { nextLesson, doneLessonIds, bestScore, isPassed, progress } = summary;

  return (
    <Screen
      title={module.title}
      prompt={[{ text: module.title }, getPromptKey(summary)]}
      footer={
        <Button
          icon={nextLesson ? 'play' : 'quiz'}
          label={t(nextLesson ? 'training.playLesson' : 'training.takeQuiz')}
          onPress={() => router.push(getStepHref(module, nextLesson))}
        />
      }
    >
      <View style={styles.cover}>
        <ProgressRing
          progress={progress}
          label={t('training.progress')}
          size={coverSize + 32}
          strokeWidth={10}
        >
          <View style={styles.roundPicture}>
            <ContentPicture installed={installed} path={module.imagePath} size={coverSize} />
          </View>
        </ProgressRing>
      </View>
      <ListGroup>
        {module.lessons.map((lesson) => {
          const isDone = doneLessonIds.includes(lesson.id);
          const minutes = t('training.minutes', { count: Math.round(lesson.durationSec / 60) });
          return (
            <ListRow
              key={lesson.id}
              picture={
                <ContentPicture installed={installed} path={lesson.imagePaths[0]} size={56} />
              }
              label={lesson.title}
              description={isDone ? t('common.done') : minutes}
              trailing={<DoneMark isDone={isDone} />}
              onPress={() => router.push(getStepHref(module, lesson))}
            />
          );
        })}
        <ListRow
          picture={<Picture name="quiz" size={56} />}
          label={t('training.quiz.title')}
          description={
            bestScore === null
              ? t('training.quiz.questionCount', { total: module.quiz.length })
              : t('training.quiz.bestScore', { score: bestScore })
          }
          trailing={<DoneMark isDone={isPassed} />}
          onPress={() => router.push(getStepHref(module, undefined))}
        />
      </ListGroup>
      <PackageStorageControls installed={installed} latest={latest} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  roundPicture: { overflow: 'hidden', borderRadius: radius.pill },
});
