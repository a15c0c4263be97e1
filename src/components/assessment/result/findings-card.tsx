import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayStatus } from '@domain/assessment-result';
import { classifyMuac } from '@domain/nutrition-status';
import type { ReferralReason } from '@domain/records';
import { CalendarDate, Card, Picture, type PictureName, spacing, Text } from '@/design-system';
import { useDateFormat } from '@/hooks/locale/use-date-format';

import type { Outcome } from './result-prompt';
import { MeasuredValue } from '../measured-value';
import { MuacScale } from '../muac-scale';
import { stepStyles } from '../steps/step-styles';

const REASON_PICTURES: Record<Exclude<ReferralReason, 'dangerSign'>, PictureName> = {
  oedema: 'oedemaYes',
  tooThin: 'tooThin',
  severeMuac: 'tooThin',
  moderateMuac: 'tapeWrap',
  severeWasting: 'weighChild',
  moderateWasting: 'weighChild',
  severeUnderweight: 'weighChild',
  outsideAgeRange: 'birthday',
  cannotMeasure: 'cannotMeasure',
};

export function FindingsCard({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useDateFormat();
  const { muacMm, ageMonths, nextVisit } = outcome;
  const reasons = outcome.referralReasons.flatMap(
    (reason): { picture: PictureName; text: string }[] =>
      reason === 'dangerSign'
        ? outcome.dangerSigns.map((sign) => ({
            picture: sign,
            text: t(`assessment.dangerSigns.${sign}`),
          }))
        : [{ picture: REASON_PICTURES[reason], text: t(`result.reason.${reason}`) }],
  );
  if (reasons.length === 0) reasons.push({ picture: 'childWell', text: t('result.noReason') });

  return (
    <Card style={styles.card}>
      {reasons.map(({ picture, text }) => (
        <View key={text} style={stepStyles.centeredRow}>
          <Picture name={picture} size={48} />
          <Text variant="label" style={stepStyles.flexible}>
            {text}
          </Text>
        </View>
      ))}
      <View style={styles.figures}>
        <View style={stepStyles.flexible}>
          <Text variant="captionStrong" tone="muted">
            {t('assessment.muac.title')}
          </Text>
          <MeasuredValue value={muacMm ?? ''} unit={t('common.millimetres')} />
        </View>
        <View style={styles.nextVisit}>
          <Text variant="captionStrong" tone="muted">
            {t('result.nextVisit')}
          </Text>
          <CalendarDate
            size="small"
            month={formatMonth(nextVisit)}
            day={parseISO(nextVisit).getDate()}
            label={`${t('result.nextVisit')}: ${formatDate(nextVisit)}`}
          />
        </View>
      </View>
      {/* A marker on another colour than the result's would contradict it. */}
      {muacMm !== null && classifyMuac(muacMm) === getDisplayStatus(outcome) && (
        <MuacScale muacMm={muacMm} ageMonths={ageMonths} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.lg },
  figures: { flexDirection: 'row', gap: spacing.md },
  nextVisit: { alignItems: 'flex-end', gap: spacing.xs },
});
