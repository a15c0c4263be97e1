import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { InstalledItemScreen } from './installed-item-screen';
import { StoryPlayer } from '../common/story-player';

export function LibraryStepsScreen(): ReactElement {
  const router = useRouter();
  const { stepIndex = 0 } = useLocalSearchParams<{ stepIndex?: string }>();
  return (
    <InstalledItemScreen>
      {({ installed, item }) => (
        <StoryPlayer
          key={item.audioPath}
          installed={installed}
          narration={item}
          initialIndex={Number(stepIndex)}
          onFinish={() => router.dismissTo(`/library/${item.id}`)}
        />
      )}
    </InstalledItemScreen>
  );
}
