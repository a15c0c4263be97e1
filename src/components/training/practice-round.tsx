import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, NumberPad, spacing, StatusShape, Text } from '@/design-system';
import { classifyMuac } from '@domain/nutrition-status';
import { gradePracticeReading } from '@domain/tape-practice';

import { PracticeTape } from './practice-tape';
import { Verdict } from './verdict';
import { Screen } from '../common/screen';

const MIN_DIGIT_COUNT = 2;

interface PracticeRoundProps {
  valueMm: number;
  title: ReactNode;
  onFinish: (isCorrect: boolean) => void;
}

export function PracticeRound({ valueMm, title, onFinish }: PracticeRoundProps): ReactElement {
  const { t } = useTranslation();
  const [reading, setReading] = useState('');
  const [isChecked, setIsChecked] = useState(false);
  const tape = <PracticeTape valueMm={valueMm} label={t('training.practice.tape')} />;

  if (!isChecked) {
    return (
      <Screen
        title={title}
        prompt="training.voice.readTape"
        footer={
          <NumberPad
            value={reading}
            onChange={setReading}
            maxLength={3}
            deleteLabel={t('common.deleteDigit')}
            accessory={
              <IconButton
                icon="check"
                variant="primary"
                label={t('training.check')}
                disabled={reading.length < MIN_DIGIT_COUNT}
                onPress={() => setIsChecked(true)}
              />
            }
          />
        }
      >
        {tape}
        <View style={styles.reading}>
          <Text variant="numeral" tone={reading ? 'default' : 'muted'} aria-live="polite">
            {reading || '?'} {t('common.millimetres')}
          </Text>
        </View>
      </Screen>
    );
  }

  const grade = gradePracticeReading(valueMm, Number(reading));
  const isCorrect = grade === 'correct';
  const status = classifyMuac(valueMm) ?? 'green';
  return (
    <Screen
      title={title}
      prompt={[
        `training.voice.grade.${grade}`,
        'training.voice.tapeShows',
        valueMm,
        'common.voice.millimetres',
        `training.voice.colour.${status}`,
      ]}
      footer={<Button icon="next" label={t('common.next')} onPress={() => onFinish(isCorrect)} />}
    >
      {tape}
      <Verdict
        isCorrect={isCorrect}
        label={isCorrect ? t('training.correct') : t('training.practice.yourReading', { reading })}
      />
      <Card style={styles.answer}>
        <View style={styles.value}>
          <StatusShape status={status} size={48} label={t(`common.status.${status}`)} />
          <Text variant="numeral">
            {valueMm} {t('common.millimetres')}
          </Text>
        </View>
        <Text align="center">
          {t(isCorrect ? `training.voice.colour.${status}` : `training.voice.grade.${grade}`)}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  answer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
