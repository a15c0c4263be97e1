import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { identityColors } from '../tokens/identity-colors';
import { createSeededPicker } from './seeded-picker';
import { Text } from './text';

interface MonogramProps {
  /** A stable identifier, from which the colour is derived. */
  seed: string;
  name: string;
  size?: number;
}

/** A decorative disc with the initials of an adult, who has no portrait. */
export function Monogram({ seed, name, size = 52 }: MonogramProps): ReactElement {
  const backgroundColor = createSeededPicker(seed)(identityColors.backgrounds);
  const initials = name
    .split(/\s+/, 2)
    .map(([letter]) => letter?.toUpperCase())
    .join('');
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Text
        variant={size > 60 ? 'title' : 'label'}
        color={identityColors.hair}
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
