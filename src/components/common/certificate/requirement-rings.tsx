import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, ProgressRing, spacing, Text } from '@/design-system';
import { type CertificationStatus, REQUIRED_ASSESSMENT_COUNT } from '@domain/certification';
import type { Module } from '@domain/learning-content';
import { PRACTICAL_SKILLS } from '@domain/records';

export interface Requirement {
  name: 'modules' | 'skills' | 'assessments';
  icon: IconName;
  total: number;
  remainingCount: number;
}

/** A valid award met every requirement; otherwise these are the needs of the next award. */
export function listRequirements(status: CertificationStatus, modules: Module[]): Requirement[] {
  const requirements: Requirement[] = [
    {
      name: 'modules',
      icon: 'training',
      total: modules.filter(({ isCore }) => isCore).length,
      remainingCount: status.remainingModuleIds.length,
    },
    {
      name: 'skills',
      icon: 'verified',
      total: PRACTICAL_SKILLS.length,
      remainingCount: status.remainingSkills.length,
    },
    {
      name: 'assessments',
      icon: 'tape',
      total: REQUIRED_ASSESSMENT_COUNT,
      remainingCount: status.remainingAssessmentCount,
    },
  ];
  if (status.awardState !== 'valid') return requirements;
  return requirements.map((requirement) => ({ ...requirement, remainingCount: 0 }));
}

export function RequirementRings({ requirements }: { requirements: Requirement[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.rings}>
      {requirements.map(({ name, icon, total, remainingCount }) => {
        const done = total - remainingCount;
        const label = t(`certificate.requirements.${name}`);
        const countText = t('certificate.doneOfTotal', { done, total });
        return (
          <View key={name} style={styles.requirement}>
            <ProgressRing
              progress={total > 0 ? done / total : 0}
              label={`${label}: ${countText}`}
              size={72}
              strokeWidth={8}
            >
              <Icon name={icon} size={28} />
            </ProgressRing>
            <Text aria-hidden variant="heading" align="center" style={styles.count}>
              {`${done}/${total}`}
            </Text>
            <Text aria-hidden variant="caption" tone="muted" align="center" scaleLimit="fixed">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', marginHorizontal: -spacing.md },
  requirement: { flex: 1, alignItems: 'center' },
  count: { marginTop: spacing.xs },
});
