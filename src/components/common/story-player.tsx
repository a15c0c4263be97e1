import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton, ProgressRing, SegmentedProgress, spacing, Text } from '@/design-system';
import { useContentAudio } from '@/hooks/content/use-content-audio';
import { useNarrationPlayer } from '@/hooks/content/use-narration-player';
import type { ContentPackage } from '@/services/content/content-package';
import type { Narration } from '@domain/learning-content';

import { ContentPicture } from './content-picture';
import { Screen } from './screen';

/** The height that the header, the controls and a caption of six lines need. */
const RESERVED_HEIGHT = 400;

interface StoryPlayerProps {
  installed: ContentPackage;
  narration: Narration;
  initialIndex: number;
  onCaptionChange?: (index: number) => void;
  onFinish: () => void;
}

/** Plays a lesson or a recipe: one large picture at a time, which follows the audio. */
export function StoryPlayer({
  installed,
  narration,
  initialIndex,
  onCaptionChange,
  onFinish,
}: StoryPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const audioUri = useContentAudio(installed)(narration.audioPath);
  const player = useNarrationPlayer({ narration, audioUri, initialIndex, onFinish });

  const { captionIndex, isPlaying } = player;
  const reportCaption = useEffectEvent((index: number) => onCaptionChange?.(index));
  useEffect(() => reportCaption(captionIndex), [captionIndex]);

  const captionCount = narration.captions.length;
  const caption = narration.captions[captionIndex];
  const isLast = captionIndex === captionCount - 1;
  return (
    <Screen
      title={narration.title}
      prompt="player.voice.help"
      speaksOnArrival={false}
      footer={
        <View style={styles.controls}>
          <IconButton
            icon="previous"
            variant="secondary"
            size={64}
            label={t('player.previous')}
            onPress={() => player.playCaption(Math.max(0, captionIndex - 1))}
          />
          <ProgressRing
            progress={player.positionSec / narration.durationSec}
            label={t('player.position')}
            size={88}
            strokeWidth={4}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            variant="primary"
            size={72}
            label={t(isPlaying ? 'player.pause' : 'player.play')}
            onPress={isPlaying ? player.pause : player.play}
            style={styles.playButton}
          />
          <IconButton
            icon={isLast ? 'check' : 'skip'}
            variant="secondary"
            size={64}
            label={t(isLast ? 'common.done' : 'common.next')}
            onPress={isLast ? onFinish : () => player.playCaption(captionIndex + 1)}
          />
        </View>
      }
    >
      <SegmentedProgress
        segmentCount={captionCount}
        filledCount={captionIndex + 1}
        label={t('player.step', { number: captionIndex + 1, total: captionCount })}
      />
      <View style={styles.picture}>
        <ContentPicture
          installed={installed}
          path={narration.imagePaths[captionIndex]}
          size={Math.min(width - 2 * spacing.screen, Math.max(160, height - RESERVED_HEIGHT))}
          isWarning={caption?.isWarning}
        />
      </View>
      <Text align="center">{caption?.text}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  // Laid over the ring, not inside it: a screen reader cannot reach a control in a progress bar.
  playButton: { position: 'absolute' },
});
