import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { spacing } from '@/design-system';

const REPEATED_TAP_INTERVAL_MS = 500;

/**
 * Ignores touches for a moment after mounting. It wraps a control that appears where the previous
 * screen's answer was, so that a double tap cannot answer a question that the worker has not seen.
 */
export function RepeatedTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isTouchable, setIsTouchable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsTouchable(true), REPEATED_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={{ gap: spacing.sm, pointerEvents: isTouchable ? 'auto' : 'none' }}>
      {children}
    </View>
  );
}
