import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Picture, type PictureName, spacing, Text } from '@/design-system';

import { MeasuredValue } from '../measured-value';

interface ValueCardProps {
  picture: PictureName;
  label: string;
  value: string | number;
  unit: string;
}

export function ValueCard({ picture, label, value, unit }: ValueCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Picture name={picture} size={56} />
      <Text variant="captionStrong" tone="muted" align="center">
        {label}
      </Text>
      <MeasuredValue variant="numeral" value={value} unit={unit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.md },
});
