import type { Point } from '@/services/tape-reader';

interface Size {
  width: number;
  height: number;
}

/** The position of a photo in a view, in the view's points. */
export interface PhotoViewport extends Size {
  left: number;
  top: number;
}

/** Centres the photo so that it covers the view, as the preview does, then enlarges it by `zoom`. */
export function createViewport(photo: Size, view: Size, zoom: number): PhotoViewport {
  const scale = zoom * Math.max(view.width / photo.width, view.height / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return { width, height, left: (view.width - width) / 2, top: (view.height - height) / 2 };
}

export function toPhotoPoint(viewPoint: Point, photo: Size, viewport: PhotoViewport): Point {
  const scale = viewport.width / photo.width;
  return { x: (viewPoint.x - viewport.left) / scale, y: (viewPoint.y - viewport.top) / scale };
}

export function toViewPoint(photoPoint: Point, photo: Size, viewport: PhotoViewport): Point {
  const scale = viewport.width / photo.width;
  return { x: viewport.left + photoPoint.x * scale, y: viewport.top + photoPoint.y * scale };
}
