import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Control,
  Icon,
  Picture,
  type PictureName,
  spacing,
  Text,
  useIsCompact,
  useSizeByHeight,
  useTheme,
} from '@/design-system';
import type { AssessmentStep } from '@/services/assessment/assessment-draft';
import type { AssessmentAnswers } from '@/services/assessment/assessment-form';

import { stepStyles } from './step-styles';
import { MeasuredValue } from '../measured-value';

interface AnswerRowProps {
  picture: PictureName;
  answer: string;
  onPress: () => void;
  /** Replaces the text of `answer`. */
  children?: ReactNode;
}

function AnswerRow({ picture, answer, onPress, children }: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pictureSize = useSizeByHeight({ compact: 48, regular: 56, tall: 104 });
  return (
    <Control
      label={t('assessment.review.change', { answer })}
      onPress={onPress}
      style={stepStyles.centeredRow}
    >
      <Picture name={picture} size={pictureSize} />
      <View style={stepStyles.flexible}>{children ?? <Text variant="label">{answer}</Text>}</View>
      <Icon name="edit" color={colors.textMuted} />
    </Control>
  );
}

interface AnswerSummaryProps {
  answers: AssessmentAnswers;
  onEdit: (step: AssessmentStep) => void;
}

export function AnswerSummary({ answers, onEdit }: AnswerSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { oedema, dangerSigns, muacMm, missingMuacReason } = answers;
  const signsText = dangerSigns.map((sign) => t(`assessment.dangerSigns.${sign}`)).join(', ');
  return (
    <Card style={[styles.card, useIsCompact() && styles.compactCard]}>
      <AnswerRow
        picture={oedema ? 'oedemaYes' : 'oedemaNo'}
        answer={t(oedema ? 'assessment.oedema.present' : 'assessment.oedema.absent')}
        onPress={() => onEdit('oedema')}
      />
      <AnswerRow
        picture={dangerSigns[0] ?? 'childWell'}
        answer={signsText || t('assessment.dangerSigns.absent')}
        onPress={() => onEdit('dangerSigns')}
      />
      <AnswerRow
        picture={missingMuacReason ?? 'measureArm'}
        answer={
          missingMuacReason
            ? t(`assessment.muac.${missingMuacReason}`)
            : t('assessment.muac.value', { muacMm })
        }
        onPress={() => onEdit('muac')}
      >
        {missingMuacReason ? undefined : (
          <MeasuredValue value={muacMm} unit={t('common.millimetres')} />
        )}
      </AnswerRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  compactCard: { gap: 0, paddingVertical: spacing.sm },
});
