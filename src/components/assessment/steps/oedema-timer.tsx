import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Control,
  createThemedStyles,
  Icon,
  Picture,
  ProgressRing,
  radius,
  Text,
  useSizeByHeight,
  useTheme,
} from '@/design-system';
import { useServices } from '@/providers/services-provider';
import { useVoice } from '@/providers/voice-provider';

const PRESS_SECONDS = 3;
/** The worker needs this long to move a hand from the phone to the feet. */
const LEAD_IN_MS = 2000;
const BADGE_SIZE = 56;

/** A picture of the check, in a ring that counts its three seconds aloud when tapped. */
export function OedemaTimer(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const voice = useVoice();
  const size = useSizeByHeight({ compact: 176, regular: 224, tall: 312 });
  /** Null at rest, 0 during the lead-in, and then the second that is being counted. */
  const [second, setSecond] = useState<number | null>(null);

  const countSecond = useEffectEvent((nextSecond: number) => {
    const isFinished = nextSecond > PRESS_SECONDS;
    setSecond(isFinished ? null : nextSecond);
    haptics.play(isFinished ? 'success' : 'press');
    voice.speak(isFinished ? 'assessment.voice.oedemaRelease' : nextSecond);
  });
  useEffect(() => {
    if (second === null) return undefined;
    const timer = setTimeout(() => countSecond(second + 1), second === 0 ? LEAD_IN_MS : 1000);
    return () => clearTimeout(timer);
  }, [second]);

  function startCount(): void {
    setSecond(0);
    voice.speak('assessment.voice.oedemaPress');
  }

  return (
    <Control label={t('assessment.oedema.count')} onPress={startCount} style={styles.timer}>
      <ProgressRing
        label={t('assessment.oedema.count')}
        progress={(second ?? 0) / PRESS_SECONDS}
        animationMs={second ? 1000 : undefined}
        size={size}
        strokeWidth={12}
      >
        <View style={styles.picture}>
          <Picture name="oedemaPress" size={size - 32} />
        </View>
      </ProgressRing>
      <View style={styles.badge}>
        {second ? (
          <Text variant="title" scaleLimit="fixed" color={colors.onBrand}>
            {second}
          </Text>
        ) : (
          <Icon name={second === null ? 'play' : 'pending'} size={32} color={colors.onBrand} />
        )}
      </View>
    </Control>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timer: { alignSelf: 'center' },
  picture: { overflow: 'hidden', borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
