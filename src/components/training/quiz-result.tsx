import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/design-system';
import { isPassingScore } from '@domain/certification';
import type { Module } from '@domain/learning-content';

import { ScoreSummary } from './score-summary';
import { Screen } from '../common/screen';

interface QuizResultProps {
  module: Module;
  answers: number[];
  score: number;
  bestScore: number | null;
  onRetry: () => void;
}

export function QuizResult({
  module,
  answers,
  score,
  bestScore,
  onRetry,
}: QuizResultProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const marks = module.quiz.map(({ correctIndex }, index) => answers[index] === correctIndex);
  const isPassed = isPassingScore(module, score);
  const messageKey = isPassed ? 'training.voice.quizPassed' : 'training.voice.quizFailed';

  return (
    <Screen
      title={module.title}
      prompt={[messageKey, 'training.voice.correctAnswers', marks.filter(Boolean).length]}
      footer={
        isPassed ? (
          <Button
            icon="check"
            label={t('common.done')}
            onPress={() => router.dismissTo('/training')}
          />
        ) : (
          <Button icon="replay" label={t('common.tryAgain')} onPress={onRetry} />
        )
      }
    >
      <ScoreSummary
        marks={marks}
        picture={isPassed ? 'medal' : 'training'}
        title={t(isPassed ? 'training.passed' : 'training.quiz.failed')}
        message={t(messageKey)}
      >
        {bestScore !== null && bestScore > score && (
          <Text variant="label" tone="brand">
            {t('training.quiz.bestScore', { score: bestScore })}
          </Text>
        )}
      </ScoreSummary>
    </Screen>
  );
}
