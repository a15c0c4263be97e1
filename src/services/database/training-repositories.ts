import type { ModuleProgress, PracticalSignOff, QuizAttempt } from '@domain/records';

import type { QueryQueue } from './query-queue';
import { selectRecords } from './record-queries';
import type { RecordWriter, Unstamped } from './record-writer';

export interface ModuleProgressRepository {
  list(): Promise<ModuleProgress[]>;
  markLessonDone(workerId: string, moduleId: string, lessonId: string): Promise<ModuleProgress>;
}

export interface AppendOnlyRepository<Fields> {
  list(): Promise<Fields[]>;
  /** Adds nothing if the id exists. */
  append(fields: Unstamped<Fields>): Promise<Fields>;
}

export interface TrainingRepositories {
  moduleProgress: ModuleProgressRepository;
  quizAttempts: AppendOnlyRepository<QuizAttempt>;
  /** The worker's own sign-offs and, on a supervisor's phone, those recorded on it. */
  signOffs: AppendOnlyRepository<PracticalSignOff>;
}

export function createTrainingRepositories(
  queue: QueryQueue,
  writer: RecordWriter,
): TrainingRepositories {
  return {
    moduleProgress: {
      list: () => queue.read((builder) => selectRecords(builder, 'moduleProgress')),
      markLessonDone(workerId, moduleId, lessonId) {
        const id = `${workerId}:${moduleId}`;
        return writer.write('moduleProgress', id, (current) => {
          if (current?.lessonsDone.includes(lessonId)) return current;
          const lessonsDone = [...(current?.lessonsDone ?? []), lessonId];
          return { id, workerId, moduleId, lessonsDone };
        });
      },
    },
    quizAttempts: {
      list: () => queue.read((builder) => selectRecords(builder, 'quizAttempt')),
      append: (attempt) => writer.append('quizAttempt', attempt),
    },
    signOffs: {
      list: () => queue.read((builder) => selectRecords(builder, 'signOff')),
      append: (signOff) => writer.append('signOff', signOff),
    },
  };
}
