import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { Button, spacing, Text, useSizeByHeight } from '@/design-system';
import type { ChildForm } from '@/hooks/children/use-child-form';
import type { ChildFormField } from '@/services/children/child-form';

export interface StepProps {
  form: ChildForm;
  step: ChildFormField;
  onBack: () => void;
  /** The main action, which validates the step and leaves it. */
  action: ComponentProps<typeof Button>;
  progress?: ReactNode;
  headerAccessory?: ReactNode;
}

/** The frame of one question. */
export function StepScreen({
  step,
  onBack,
  action,
  progress,
  headerAccessory,
  children,
}: StepProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={
        <View style={styles.title}>
          <Text
            role="heading"
            variant={progress ? 'label' : 'heading'}
            scaleLimit="fixed"
            numberOfLines={2}
          >
            {t(`children.form.steps.${step}`)}
          </Text>
          {progress}
        </View>
      }
      prompt={`children.voice.steps.${step}`}
      onBack={onBack}
      headerAccessory={headerAccessory}
      footer={<Button {...action} />}
    >
      {children}
    </Screen>
  );
}

/** The size of the picture above a step's inputs. */
export function useStepPictureSize(): number {
  return useSizeByHeight({ compact: 88, regular: 140, tall: 260 });
}

export const stepStyles = StyleSheet.create({
  /** Centres the picture of a step in the space above its inputs. */
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.list },
  choices: { flexDirection: 'row', gap: spacing.list },
  fill: { flex: 1 },
});

const styles = StyleSheet.create({ title: { gap: spacing.xs, paddingRight: spacing.xs } });
