import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoneMark } from '@/components/common/done-mark';
import { ListGroup, ListRow, Picture } from '@/design-system';
import { useContentPackages } from '@/hooks/content/use-content-packages';
import { COVERS_PACKAGE_ID } from '@/services/content/content-package';
import type { CertificationStatus } from '@domain/certification';
import type { Module } from '@domain/learning-content';
import { PRACTICAL_SKILLS } from '@domain/records';

import { ContentPicture } from '../content-picture';
import { SKILL_PICTURES } from './skill-pictures';

interface RequirementListsProps {
  status: CertificationStatus;
  modules: Module[];
}

export function RequirementLists({ status, modules }: RequirementListsProps): ReactElement {
  const { t } = useTranslation();
  const covers = useContentPackages().data?.findPackage(COVERS_PACKAGE_ID)?.installed;
  const isAwardValid = status.awardState === 'valid';
  return (
    <>
      <ListGroup title={t('certificate.requirements.modules')}>
        {modules
          .filter(({ isCore }) => isCore)
          .map(({ id, title, imagePath }) => {
            const isDone = isAwardValid || !status.remainingModuleIds.includes(id);
            return (
              <ListRow
                key={id}
                picture={<ContentPicture installed={covers} path={imagePath} size={44} />}
                label={title}
                description={t(isDone ? 'certificate.passed' : 'certificate.notYet')}
                trailing={<DoneMark isDone={isDone} />}
              />
            );
          })}
      </ListGroup>
      <ListGroup title={t('certificate.requirements.skills')}>
        {PRACTICAL_SKILLS.map((skill) => {
          const isDone = isAwardValid || !status.remainingSkills.includes(skill);
          return (
            <ListRow
              key={skill}
              picture={<Picture name={SKILL_PICTURES[skill]} size={44} />}
              label={t(`certificate.skills.${skill}`)}
              description={t(isDone ? 'certificate.signedOff' : 'certificate.notYet')}
              trailing={<DoneMark isDone={isDone} />}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
