import { createViewport, toPhotoPoint, toViewPoint } from './photo-viewport';

const VIEW = { width: 300, height: 300 };
const LANDSCAPE = { width: 1200, height: 900 };
const PORTRAIT = { width: 900, height: 1200 };

it.each([
  [LANDSCAPE, 1, { x: 150, y: 0 }],
  [PORTRAIT, 1, { x: 0, y: 150 }],
  [LANDSCAPE, 1.5, { x: 300, y: 150 }],
])("maps the view's corner into a photo of %p at zoom %d", (photo, zoom, expectedPoint) => {
  expect(toPhotoPoint({ x: 0, y: 0 }, photo, createViewport(photo, VIEW, zoom))).toEqual(
    expectedPoint,
  );
});

it("shows the photo's centre at the view's centre", () => {
  const viewport = createViewport(PORTRAIT, VIEW, 1.5);

  expect(toViewPoint({ x: 450, y: 600 }, PORTRAIT, viewport)).toEqual({ x: 150, y: 150 });
});
