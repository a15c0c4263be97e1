import type { UseQueryResult } from '@tanstack/react-query';

import { useSnapshotQuery } from '@/hooks/records/use-snapshot-query';
import { useWorkerSession } from '@/providers/worker-session-provider';
import { defineValueKey } from '@/services/database/value-store';

interface LessonProgress {
  /** The caption at which the worker left the lesson. */
  resumeIndexQuery: UseQueryResult<number>;
  saveCaptionIndex(index: number): void;
  markDone(): Promise<void>;
}

export function useLessonProgress(moduleId: string, lessonId: string): LessonProgress {
  const { worker, database } = useWorkerSession();
  // An index rather than a time, so that it also holds in another language.
  const key = defineValueKey<number>(`lessonCaption:${moduleId}:${lessonId}`);
  const resumeIndexQuery = useSnapshotQuery(
    [key.name],
    async () => (await database.silentValues.get(key)) ?? 0,
  );

  return {
    resumeIndexQuery,
    // A position that cannot be saved is no reason to interrupt the lesson.
    saveCaptionIndex: (index) => void database.silentValues.set(key, index).catch(() => undefined),
    async markDone() {
      await database.moduleProgress.markLessonDone(worker.id, moduleId, lessonId);
      await database.silentValues.delete(key);
    },
  };
}
