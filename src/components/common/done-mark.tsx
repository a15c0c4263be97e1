import type { ReactElement } from 'react';

import { Icon, useTheme } from '@/design-system';

export function DoneMark({ isDone }: { isDone: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Icon
      name={isDone ? 'success' : 'unselected'}
      size={28}
      color={isDone ? colors.brand : colors.border}
    />
  );
}
