import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Picture } from '@/design-system';
import { useLessonProgress } from '@/hooks/training/use-lesson-progress';
import { useNotice } from '@/hooks/voice/use-notice';
import type { Lesson } from '@domain/learning-content';

import {
  getStepHref,
  type InstalledModuleProps,
  InstalledModuleScreen,
} from './installed-module-screen';
import { NotFoundScreen } from '../common/not-found-screen';
import { QueryScreen } from '../common/query-screen';
import { Screen } from '../common/screen';
import { StoryPlayer } from '../common/story-player';

export function LessonScreen(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return (
    <InstalledModuleScreen>
      {(props) => {
        const lesson = props.module.lessons.find(({ id }) => id === lessonId);
        if (!lesson) return <NotFoundScreen />;
        return <LessonPlayer key={lesson.audioPath} lesson={lesson} {...props} />;
      }}
    </InstalledModuleScreen>
  );
}

function LessonPlayer({
  lesson,
  module,
  installed,
}: InstalledModuleProps & { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { showSaveError } = useNotice();
  const { resumeIndexQuery, saveCaptionIndex, markDone } = useLessonProgress(module.id, lesson.id);
  const [isFinished, setIsFinished] = useState(false);

  if (!isFinished) {
    return (
      <QueryScreen title={lesson.title} query={resumeIndexQuery}>
        {(resumeIndex) => (
          <StoryPlayer
            installed={installed}
            narration={lesson}
            initialIndex={resumeIndex}
            onCaptionChange={saveCaptionIndex}
            onFinish={() => markDone().then(() => setIsFinished(true), showSaveError)}
          />
        )}
      </QueryScreen>
    );
  }

  const nextLesson = module.lessons[module.lessons.indexOf(lesson) + 1];
  const messageKey = nextLesson ? 'training.voice.nextLesson' : 'training.voice.quizNext';
  return (
    <Screen
      title={lesson.title}
      prompt={['training.voice.lessonDone', messageKey]}
      footer={
        <Button
          icon={nextLesson ? 'play' : 'quiz'}
          label={t(nextLesson ? 'training.nextLesson' : 'training.takeQuiz')}
          onPress={() => router.replace(getStepHref(module, nextLesson))}
        />
      }
    >
      <EmptyState
        picture={<Picture name="celebration" size={160} />}
        title={t('training.lessonDone')}
        message={t(messageKey)}
      />
    </Screen>
  );
}
