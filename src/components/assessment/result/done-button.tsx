import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonVariant } from '@/design-system';

/** The button appears where Save was, so a repeated tap on Save would close the result unseen. */
const REPEATED_TAP_INTERVAL_MS = 600;

export function DoneButton({
  variant,
  onPress,
}: {
  variant: ButtonVariant;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isTouchable, setIsTouchable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsTouchable(true), REPEATED_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={{ pointerEvents: isTouchable ? 'auto' : 'none' }}>
      <Button
        icon="check"
        size="large"
        variant={variant}
        label={t('common.done')}
        onPress={onPress}
      />
    </View>
  );
}
