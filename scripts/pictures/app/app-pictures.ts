import { carePictures } from './care';
import { clinicalSignPictures } from './clinical-signs';
import { devicePictures } from './device';
import { growthPictures } from './growth';
import { learningPictures } from './learning';
import { peoplePictures } from './people';
import { tapePictures } from './tape';
import { villagePictures } from './village';

/** The pictures that are bundled in the app, by `PictureName`. */
export const appPictures = {
  ...peoplePictures,
  ...villagePictures,
  ...tapePictures,
  ...clinicalSignPictures,
  ...growthPictures,
  ...carePictures,
  ...learningPictures,
  ...devicePictures,
};
