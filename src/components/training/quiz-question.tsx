import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ChoiceCard, spacing, Text } from '@/design-system';
import { useContentAudio } from '@/hooks/content/use-content-audio';
import { useVoice } from '@/providers/voice-provider';
import type { ContentPackage } from '@/services/content/content-package';
import type { Question } from '@domain/learning-content';

import { ContentPicture } from '../common/content-picture';
import { Screen } from '../common/screen';

/** The height that the header, the question, two rows of labels and the button need. */
const RESERVED_HEIGHT = 396;

export interface QuizStepProps {
  installed: ContentPackage;
  question: Question;
  title: ReactNode;
}

interface QuizQuestionProps extends QuizStepProps {
  optionOrder: number[];
  onAnswer: (optionIndex: number) => void;
}

export function QuizQuestion({
  installed,
  question,
  title,
  optionOrder,
  onAnswer,
}: QuizQuestionProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const getAudioUri = useContentAudio(installed);
  const { width, height } = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const cardWidth = Math.floor((width - 2 * spacing.screen - spacing.sm) / 2);
  const pictureSize = Math.min(
    cardWidth - 2 * spacing.md,
    Math.max(72, (height - RESERVED_HEIGHT) / 2),
  );

  function selectOption(index: number): void {
    setSelectedIndex(index);
    voice.speak({ recordingUri: getAudioUri(question.optionAudios[index]!) });
  }

  return (
    <Screen
      title={title}
      prompt={[{ recordingUri: getAudioUri(question.promptAudio) }, 'training.voice.chooseAnswer']}
      footer={
        <Button
          icon="check"
          label={t('training.check')}
          disabled={selectedIndex === null}
          onPress={() => selectedIndex !== null && onAnswer(selectedIndex)}
        />
      }
    >
      <Text role="heading" variant="label" align="center">
        {question.prompt}
      </Text>
      <View role="radiogroup" aria-label={question.prompt} style={styles.grid}>
        {optionOrder.map((index) => (
          <View key={index} style={[styles.cell, { width: cardWidth }]}>
            <ChoiceCard
              layout="column"
              label={question.optionLabels[index]!}
              picture={
                <ContentPicture
                  installed={installed}
                  path={question.optionImages[index]}
                  size={pictureSize}
                />
              }
              selected={index === selectedIndex}
              onPress={() => selectOption(index)}
              onLongPress={() => selectOption(index)}
            />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  cell: { flexDirection: 'row' },
});
