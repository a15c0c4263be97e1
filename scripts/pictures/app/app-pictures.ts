import { carePictures } from './care';
import { devicePictures } from './device';
import { learningPictures } from './learning';
import { peoplePictures } from './people';
import { screeningPictures } from './screening';

/** The pictures that are bundled in the app, by `PictureName`. */
export const appPictures = {
  ...peoplePictures,
  ...screeningPictures,
  ...carePictures,
  ...learningPictures,
  ...devicePictures,
};
