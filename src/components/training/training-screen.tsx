import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Picture } from '@/design-system';
import { useContentPackages } from '@/hooks/content/use-content-packages';
import { useTrainingRecords } from '@/hooks/training/use-training-records';
import { COVERS_PACKAGE_ID, getModulePackageId } from '@/services/content/content-package';
import { summarizeModule } from '@domain/training-progress';

import { CertificateCard } from './certificate-card';
import { ModuleCard } from './module-card';
import { ContentPendingScreen } from '../common/content-pending-screen';
import { QueryScreen } from '../common/query-screen';
import { Screen } from '../common/screen';

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const title = t('training.title');
  const packagesQuery = useContentPackages();
  const recordsQuery = useTrainingRecords();

  return (
    <QueryScreen title={title} query={packagesQuery}>
      {({ content, findPackage }) => (
        <QueryScreen title={title} query={recordsQuery}>
          {(records) => {
            if (!content) return <ContentPendingScreen title={title} />;
            const coreModules = content.modules.filter(({ isCore }) => isCore);
            const passedCount = coreModules.filter(
              (module) => summarizeModule(module, records).isPassed,
            ).length;

            return (
              <Screen
                title={title}
                prompt={['training.voice.list', 'training.voice.modulesPassed', passedCount]}
              >
                <CertificateCard
                  certification={records.certification}
                  passedCount={passedCount}
                  coreCount={coreModules.length}
                />
                {content.modules.map((module) => {
                  const versions = findPackage(getModulePackageId(module.id));
                  return (
                    versions && (
                      <ModuleCard
                        key={module.id}
                        module={module}
                        summary={summarizeModule(module, records)}
                        versions={versions}
                        covers={findPackage(COVERS_PACKAGE_ID)?.installed}
                      />
                    )
                  );
                })}
                <ListGroup>
                  <ListRow
                    picture={<Picture name="tapeWindow" size={72} />}
                    label={t('training.practice.title')}
                    description={t('training.practice.description')}
                    onPress={() => router.push('/training/practice')}
                  />
                </ListGroup>
              </Screen>
            );
          }}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
