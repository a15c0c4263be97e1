import { isPassingScore } from './certification';
import type { Lesson, Module } from './learning-content';
import type { ModuleProgress, QuizAttempt } from './records';

export interface TrainingRecords {
  progress: ModuleProgress[];
  attempts: QuizAttempt[];
  /** The date of an award that is expiring or has expired; otherwise null. */
  renewalSince: string | null;
}

export interface ModuleSummary {
  doneLessonIds: string[];
  /** The first lesson that is not done. */
  nextLesson: Lesson | undefined;
  /** Null before the first attempt. */
  bestScore: number | null;
  isPassed: boolean;
  /** Passed, but only before the award that is now due for renewal. */
  needsRetake: boolean;
  /** From 0 to 1. Each lesson and the quiz count the same. */
  progress: number;
}

export function summarizeModule(module: Module, records: TrainingRecords): ModuleSummary {
  const { renewalSince } = records;
  const lessonsDone = records.progress.find(({ moduleId }) => moduleId === module.id)?.lessonsDone;
  const doneLessonIds = module.lessons
    .map(({ id }) => id)
    .filter((id) => lessonsDone?.includes(id));
  const attempts = records.attempts.filter(({ moduleId }) => moduleId === module.id);
  const passes = attempts.filter(({ score }) => isPassingScore(module, score));
  const needsRetake =
    module.isCore &&
    renewalSince !== null &&
    passes.length > 0 &&
    passes.every(({ takenAt }) => takenAt <= renewalSince);
  const isPassed = passes.length > 0 && !needsRetake;

  return {
    doneLessonIds,
    nextLesson: module.lessons.find(({ id }) => !doneLessonIds.includes(id)),
    bestScore: attempts.length > 0 ? Math.max(...attempts.map(({ score }) => score)) : null,
    isPassed,
    needsRetake,
    progress: (doneLessonIds.length + Number(isPassed)) / (module.lessons.length + 1),
  };
}
