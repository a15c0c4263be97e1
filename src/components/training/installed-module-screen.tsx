import { type Href, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrainingRecords } from '@/hooks/training/use-training-records';
import { getModulePackageId } from '@/services/content/content-package';
import type { Lesson, Module } from '@domain/learning-content';
import { type ModuleSummary, summarizeModule } from '@domain/training-progress';

import { type InstalledPackageProps, PackageScreen } from '../common/package-screen';
import { QueryScreen } from '../common/query-screen';

export interface InstalledModuleProps extends InstalledPackageProps {
  module: Module;
  summary: ModuleSummary;
}

/** Returns the route of `lesson`, or of the quiz when there is no lesson. */
export function getStepHref(module: Module, lesson: Lesson | undefined): Href {
  return lesson ? `/training/${module.id}/lessons/${lesson.id}` : `/training/${module.id}/quiz`;
}

/** Renders `children` with the installed version of the module that the route names. */
export function InstalledModuleScreen({
  children,
}: {
  children: (props: InstalledModuleProps) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { moduleId } = useLocalSearchParams<{ moduleId: string }>();
  const recordsQuery = useTrainingRecords();

  return (
    <PackageScreen packageId={getModulePackageId(moduleId)} title={t('training.title')}>
      {(packageProps) => {
        const module = packageProps.installed.modules[0]!;
        return (
          <QueryScreen title={module.title} query={recordsQuery}>
            {(records) =>
              children({ ...packageProps, module, summary: summarizeModule(module, records) })
            }
          </QueryScreen>
        );
      }}
    </PackageScreen>
  );
}
