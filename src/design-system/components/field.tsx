import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/dimensions';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

interface FieldProps {
  label?: string;
  error?: string;
  icon?: IconName;
  children: ReactNode;
}

/** Puts a label above any input and its validation error below it. */
export function Field({ label, error, icon, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <View style={styles.line}>
          {icon && <Icon name={icon} />}
          <Text variant="label" style={styles.text}>
            {label}
          </Text>
        </View>
      )}
      {children}
      {error !== undefined && (
        <View accessible role="alert" style={styles.line}>
          <Icon name="error" />
          <Text variant="captionStrong" tone="brand" style={styles.text}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
