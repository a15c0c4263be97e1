import { randomUUID } from 'node:crypto';

import type { Module } from '@domain/learning-content';
import type { PracticalSignOff, QuizAttempt } from '@domain/records';

const DEFAULT_TIMESTAMP = '2026-06-15T09:00:00.000Z';

export function buildSignOff(
  overrides: Partial<PracticalSignOff> & Pick<PracticalSignOff, 'workerId' | 'supervisorId'>,
): PracticalSignOff {
  const updatedAt = overrides.updatedAt ?? DEFAULT_TIMESTAMP;
  const date = updatedAt.slice(0, 10);
  return { id: randomUUID(), skill: 'muacTechnique', date, updatedAt, ...overrides };
}

/** Every answer is correct unless `overrides` sets `answers`. */
export function buildQuizAttempt(
  module: Module,
  overrides: Partial<QuizAttempt> & Pick<QuizAttempt, 'workerId'>,
): QuizAttempt {
  const takenAt = overrides.takenAt ?? DEFAULT_TIMESTAMP;
  return {
    id: randomUUID(),
    moduleId: module.id,
    moduleVersion: module.version,
    answers: module.quiz.map(({ correctIndex }) => correctIndex),
    score: 100,
    takenAt,
    updatedAt: takenAt,
    ...overrides,
  };
}
