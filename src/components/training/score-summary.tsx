import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  Icon,
  Picture,
  type PictureName,
  spacing,
  Text,
  useSizeByHeight,
  useTheme,
} from '@/design-system';

interface ScoreSummaryProps {
  /** Whether each answer was correct. */
  marks: boolean[];
  picture: PictureName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function ScoreSummary({
  marks,
  picture,
  title,
  message,
  children,
}: ScoreSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pictureSize = useSizeByHeight({ compact: 88, regular: 128, tall: 200 });
  const counts = { correctCount: marks.filter(Boolean).length, total: marks.length };
  return (
    <EmptyState
      picture={
        <View style={styles.score}>
          <Picture name={picture} size={pictureSize} />
          <Text variant="numeral">{t('training.score', counts)}</Text>
          <View style={styles.marks}>
            {marks.map((isCorrect, index) => (
              <Icon
                key={index}
                name={isCorrect ? 'success' : 'close'}
                size={36}
                color={isCorrect ? colors.brand : colors.textMuted}
              />
            ))}
          </View>
        </View>
      }
      title={title}
      message={message}
      action={children}
    />
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: spacing.sm },
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
});
