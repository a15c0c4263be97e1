import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayStatus, getRequiredUrgency } from '@domain/assessment-result';
import { Screen, type ScreenProps } from '@/components/common/screen';
import {
  Card,
  Picture,
  spacing,
  StatusShape,
  Text,
  useSizeByHeight,
  useTheme,
} from '@/design-system';

import { FindingsCard } from './findings-card';
import type { Outcome } from './result-prompt';
import { RepeatedTapGuard } from '../repeated-tap-guard';
import { stepStyles } from '../steps/step-styles';

interface ResultViewProps extends Pick<ScreenProps, 'title' | 'prompt' | 'footer' | 'onBack'> {
  outcome: Outcome;
  /** Shown between the verdict and the findings. */
  notices?: ReactNode;
  /** Further actions, shown after the findings. */
  children?: ReactNode;
}

/** Fills the screen with the colour. A referral that has no colour gets an outlined card. */
export function ResultView({
  outcome,
  notices,
  footer,
  children,
  ...screenProps
}: ResultViewProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useTheme();
  const isFocused = useIsFocused();
  const shapeSize = useSizeByHeight({ compact: 80, regular: 128, tall: 176 });
  const displayStatus = getDisplayStatus(outcome);
  const urgency = getRequiredUrgency(outcome.referralReasons);
  const statusColors = displayStatus === 'refer' ? undefined : status[displayStatus];
  const instruction = t(`result.instruction.${urgency ?? 'none'}`);

  return (
    <Screen
      {...screenProps}
      footer={<RepeatedTapGuard>{footer}</RepeatedTapGuard>}
      fill={statusColors && { backgroundColor: statusColors.fill, color: statusColors.onFill }}
    >
      {statusColors && isFocused && (
        <StatusBar style={displayStatus === 'red' ? 'light' : 'dark'} />
      )}
      {statusColors ? (
        <View style={styles.verdict}>
          <StatusShape status={displayStatus} size={shapeSize} isOnFill />
          <Text role="heading" variant="title" color={statusColors.onFill}>
            {t(`common.status.${displayStatus}`)}
          </Text>
          <Text variant="label" align="center" color={statusColors.onFill}>
            {instruction}
          </Text>
        </View>
      ) : (
        <Card variant="outlined" style={[styles.verdict, styles.referCard]}>
          <StatusShape status="refer" size={shapeSize * 0.75} />
          <Text role="heading" variant="heading" align="center">
            {t('result.referTitle')}
          </Text>
          <View style={stepStyles.centeredRow}>
            <Picture name={urgency ?? 'routine'} size={56} />
            <Text variant="label" tone="brand" style={styles.instruction}>
              {instruction}
            </Text>
          </View>
        </Card>
      )}
      {notices}
      <FindingsCard outcome={outcome} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  instruction: { flexShrink: 1 },
  referCard: { gap: spacing.sm, padding: spacing.lg },
});
