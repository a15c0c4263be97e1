import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout, Card, Picture, spacing, Text } from '@/design-system';
import { useCertificationStatus } from '@/hooks/certificate/use-certification-status';
import { useToday } from '@/hooks/records/use-today';
import type { ProgrammeContent } from '@/services/api/api-types';
import type { PromptSegment } from '@/services/voice/prompt';
import { buildRelativeDatePrompt } from '@/services/voice/relative-date-prompt';
import { toCalendarDate } from '@domain/calendar-date';
import { isRenewalDue, type CertificationEvidence } from '@domain/certification';

import { Screen } from '../screen';
import { AwardCard } from './award-card';
import { getCertificateStage, LevelTag } from './level-tag';
import { RequirementLists } from './requirement-lists';
import { listRequirements, RequirementRings } from './requirement-rings';

interface CertificateViewProps {
  name: string;
  evidence: CertificationEvidence;
  content: Pick<ProgrammeContent, 'team' | 'modules'>;
  footer?: ReactNode;
}

/** The whole Certificate screen. Its words suit both the worker and her supervisor. */
export function CertificateView({
  name,
  evidence,
  content: { team, modules },
  footer,
}: CertificateViewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const status = useCertificationStatus(evidence, modules);
  const stage = getCertificateStage(status);
  const requirements = listRequirements(status, modules);
  const { awardedAt, expiresAt } = evidence;
  const needsRenewal = isRenewalDue(status.awardState);

  const prompt: PromptSegment[] = [`certificate.voice.stages.${stage}`];
  if (expiresAt && stage !== 'expired') {
    const expiryPrompt = buildRelativeDatePrompt(toCalendarDate(expiresAt), today);
    prompt.push('certificate.voice.endsPrefix', ...expiryPrompt);
  }
  for (const requirement of requirements.filter(({ remainingCount }) => remainingCount > 0)) {
    prompt.push(`certificate.voice.remaining.${requirement.name}`, requirement.remainingCount);
  }

  const awardCard = awardedAt && expiresAt && (
    <AwardCard
      name={name}
      teamName={team.name}
      awardedAt={awardedAt}
      expiresAt={expiresAt}
      isExpired={stage === 'expired'}
    />
  );

  return (
    <Screen title={t('certificate.title')} prompt={prompt} footer={footer}>
      {needsRenewal && (
        <Callout
          variant="alert"
          picture={<Picture name="clock" size={44} />}
          message={t(`certificate.voice.stages.${stage}`)}
        />
      )}
      {!needsRenewal && awardCard}
      {!awardCard && (
        <Card variant="tint" style={styles.intro}>
          <Picture name="certificate" size={80} />
          <View style={styles.introText}>
            <Text variant="heading">{name}</Text>
            <Text variant="caption" scaleLimit="control">
              {t(`certificate.voice.stages.${stage}`)}
            </Text>
          </View>
        </Card>
      )}
      <Card>
        <View style={styles.ringsHeader}>
          <Text role="heading" variant="label">
            {t(`certificate.${needsRenewal ? 'toRenew' : awardCard ? 'earnedWith' : 'progress'}`)}
          </Text>
          {!awardCard && <LevelTag status={status} />}
        </View>
        <RequirementRings requirements={requirements} />
      </Card>
      {needsRenewal && awardCard}
      <RequirementLists status={status} modules={modules} />
      {stage !== 'valid' && <Callout icon="sync" message={t('certificate.syncNote')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  introText: { flex: 1 },
  ringsHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
