import { KULA_SCENES, readScene, STANDARD_SCENES } from '../../../test/tape/tape-scenes';

const isAccepted = (scene) => (readScene(scene)?.confidence ?? 0) >= 0.8;

describe.each([
  { tape: 'Kula', scenes: KULA_SCENES, normal: 0.95, hard: 0.8, meanMm: 0.4, worstMm: 2 },
  { tape: 'standard', scenes: STANDARD_SCENES, normal: 0.8, hard: 0.5, meanMm: 0.8, worstMm: 3 },
])('the $tape tape', (target) => {
  const readableScenes = target.scenes.filter((scene) => scene.expectedMm !== null);
  const errorsMm = readableScenes
    .filter(isAccepted)
    .map((scene) => Math.abs(readScene(scene).muacMm - scene.expectedMm));

  it.each(['normal', 'hard'])('is read with confidence in enough %s scenes', (difficulty) => {
    const scenes = readableScenes.filter((scene) => scene.difficulty === difficulty);

    expect(scenes.filter(isAccepted).length / scenes.length).toBeGreaterThanOrEqual(
      target[difficulty],
    );
  });

  it(`has a mean error of at most ${target.meanMm} mm`, () => {
    const meanMm = errorsMm.reduce((sum, errorMm) => sum + errorMm) / errorsMm.length;

    expect(meanMm).toBeLessThanOrEqual(target.meanMm);
  });

  it(`has a worst error of at most ${target.worstMm} mm`, () => {
    expect(Math.max(...errorsMm)).toBeLessThanOrEqual(target.worstMm);
  });

  it('gives no reading when the mark is not in the photo', () => {
    const unreadableScenes = target.scenes.filter((scene) => scene.expectedMm === null);

    expect(unreadableScenes.length).toBeGreaterThan(20);
    expect(unreadableScenes.filter(readScene).map((scene) => scene.id)).toEqual([]);
  });
});
