import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, spacing, Text, useSizeByHeight } from '@/design-system';
import { useContentAudio } from '@/hooks/content/use-content-audio';

import type { QuizStepProps } from './quiz-question';
import { Verdict } from './verdict';
import { ContentPicture } from '../common/content-picture';
import { Screen } from '../common/screen';

interface QuizFeedbackProps extends QuizStepProps {
  answer: number;
  onNext: () => void;
}

export function QuizFeedback({
  installed,
  question,
  title,
  answer,
  onNext,
}: QuizFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const getAudioUri = useContentAudio(installed);
  const pictureSize = useSizeByHeight({ compact: 112, regular: 168, tall: 240 });
  const { correctIndex } = question;
  const isCorrect = answer === correctIndex;

  return (
    <Screen
      title={title}
      prompt={[
        isCorrect ? 'training.voice.correct' : 'training.voice.wrong',
        { recordingUri: getAudioUri(question.optionAudios[correctIndex]!) },
        { recordingUri: getAudioUri(question.explanationAudio) },
      ]}
      footer={<Button icon="next" label={t('common.next')} onPress={onNext} />}
    >
      <Verdict
        isCorrect={isCorrect}
        label={t(isCorrect ? 'training.correct' : 'training.quiz.wrong')}
        picture={
          isCorrect ? undefined : (
            <ContentPicture
              installed={installed}
              path={question.optionImages[answer]}
              size={72}
              isWarning
            />
          )
        }
      />
      <Card variant="outlined" style={styles.answer}>
        <View style={styles.tick}>
          <Icon name="success" size={40} />
        </View>
        <ContentPicture
          installed={installed}
          path={question.optionImages[correctIndex]}
          size={pictureSize}
        />
        <Text variant="label" align="center">
          {question.optionLabels[correctIndex]}
        </Text>
        <Text align="center">{question.explanation}</Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  tick: { position: 'absolute', top: spacing.md, right: spacing.md },
});
