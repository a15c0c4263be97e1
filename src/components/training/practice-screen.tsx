import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';
import { createPracticeValuesMm } from '@domain/tape-practice';

import { PracticeRound } from './practice-round';
import { RoundProgress } from './round-progress';
import { ScoreSummary } from './score-summary';
import { Screen } from '../common/screen';

/** Holds its readings in memory only: practice never creates a record. */
export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const [valuesMm, setValuesMm] = useState(createPracticeValuesMm);
  const [marks, setMarks] = useState<boolean[]>([]);
  const roundIndex = marks.length;
  const valueMm = valuesMm[roundIndex];

  if (valueMm !== undefined) {
    const position = { number: roundIndex + 1, total: valuesMm.length };
    return (
      <PracticeRound
        key={roundIndex}
        valueMm={valueMm}
        title={<RoundProgress {...position} label={t('training.practice.position', position)} />}
        onFinish={(isCorrect) => setMarks([...marks, isCorrect])}
      />
    );
  }

  function restartPractice(): void {
    setValuesMm(createPracticeValuesMm());
    setMarks([]);
  }

  return (
    <Screen
      title={t('training.practice.title')}
      prompt={[
        'training.voice.practiceDone',
        'training.voice.correctAnswers',
        marks.filter(Boolean).length,
      ]}
      footer={
        <Button icon="replay" label={t('training.practice.again')} onPress={restartPractice} />
      }
    >
      <ScoreSummary
        marks={marks}
        picture={marks.every(Boolean) ? 'celebration' : 'tapeWindow'}
        title={t('training.practice.done')}
        message={t('training.voice.practiceDone')}
      />
    </Screen>
  );
}
