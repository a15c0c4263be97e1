import type { LearningContent } from '@domain/learning-content';

import { createTestServices, type TestServices } from './create-test-services';
import { startSignedInApp } from './render-app';
import { buildLearningContent } from '../factories/learning-content';

/** Signs in to an API that offers `content`, and waits for its downloads. */
export async function startAppWithContent({
  content = buildLearningContent(),
  services = createTestServices(),
}: { content?: LearningContent; services?: TestServices } = {}) {
  services.fakeApi.updateContent(content);
  const app = await startSignedInApp({ services });

  /** Returns the content path of a URI that the app played. */
  const getContentPath = (uri: unknown) =>
    content.files.find(({ sha256 }) => String(uri).includes(sha256))?.path;
  const getPlayedPaths = () => services.audioPlayer.playedSources.map(getContentPath);
  const getNarration = () => services.audioPlayer.narrations.at(-1)!;
  return { ...app, getContentPath, getPlayedPaths, getNarration };
}
