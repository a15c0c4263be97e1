import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useSnapshotQuery } from '@/hooks/records/use-snapshot-query';
import { useServices } from '@/providers/services-provider';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { defineValueKey, type ValueKey } from '@/services/database/value-store';
import { gradeQuiz, type Module } from '@domain/learning-content';
import { shuffleItems } from '@domain/shuffle';

import { useNotice } from '../voice/use-notice';

export interface QuizDraft {
  attemptId: string;
  moduleVersion: number;
  /** For each question, the indexes of its options in the order shown. */
  optionOrders: number[][];
  answers: number[];
}

export interface Quiz {
  draft: QuizDraft;
  questionIndex: number;
  /** Null until the attempt is saved. */
  score: number | null;
  answerQuestion(optionIndex: number): void;
  /** Moves to the next question, or saves the attempt after the last. */
  advance(): void;
  restart(): void;
}

const getDraftKey = ({ id }: Module): ValueKey<QuizDraft> => defineValueKey(`quizDraft:${id}`);

function createDraft({ version, quiz }: Module, attemptId: string): QuizDraft {
  const optionOrders = quiz.map(({ optionImages }) => shuffleItems([...optionImages.keys()]));
  return { attemptId, moduleVersion: version, optionOrders, answers: [] };
}

/** Gives the unfinished attempt at this version of the module, or a new one. */
export function useQuizDraft(module: Module): UseQueryResult<QuizDraft> {
  const { database } = useWorkerSession();
  const { crypto } = useServices();
  return useSnapshotQuery([module.id, module.version], async () => {
    const draft = await database.silentValues.get(getDraftKey(module));
    const isCurrent = draft?.moduleVersion === module.version;
    return isCurrent ? draft : createDraft(module, crypto.createUuid());
  });
}

export function useQuiz(module: Module, initialDraft: QuizDraft): Quiz {
  const { worker, database } = useWorkerSession();
  const { crypto } = useServices();
  const { showSaveError } = useNotice();
  const lastIndex = module.quiz.length - 1;
  const [draft, setDraft] = useState(initialDraft);
  const [questionIndex, setQuestionIndex] = useState(Math.min(draft.answers.length, lastIndex));
  const [score, setScore] = useState<number | null>(null);

  async function saveAttempt(): Promise<void> {
    const attempt = await database.quizAttempts.append({
      id: draft.attemptId,
      workerId: worker.id,
      moduleId: module.id,
      moduleVersion: module.version,
      answers: draft.answers,
      score: gradeQuiz(module, draft.answers),
      takenAt: database.clock.now().toISOString(),
    });
    await database.silentValues.delete(getDraftKey(module));
    setScore(attempt.score);
  }

  return {
    draft,
    questionIndex,
    score,
    answerQuestion(optionIndex) {
      const answers = [...draft.answers.slice(0, questionIndex), optionIndex];
      setDraft({ ...draft, answers });
      // The answers stay in memory, and saving the attempt reports a failure.
      database.silentValues.set(getDraftKey(module), { ...draft, answers }).catch(() => undefined);
    },
    advance() {
      if (questionIndex < lastIndex) setQuestionIndex(questionIndex + 1);
      else saveAttempt().catch(showSaveError);
    },
    restart() {
      setDraft(createDraft(module, crypto.createUuid()));
      setQuestionIndex(0);
      setScore(null);
    },
  };
}
