import { childPictures } from './children';
import { cookingPictures } from './cooking';
import { feedingPictures } from './feeding';
import { guidePictures } from './guides';
import { hygienePictures } from './hygiene';
import { ingredientPictures } from './ingredients';
import { measuringPictures } from './measuring';
import { recipePictures } from './recipes';
import { referralPictures } from './referral';
import { signPictures } from './signs';

/** The pictures that the server sends with lessons and the library, by file name without `.svg`. */
export const contentPictures = {
  ...childPictures,
  ...referralPictures,
  ...measuringPictures,
  ...signPictures,
  ...feedingPictures,
  ...hygienePictures,
  ...cookingPictures,
  ...recipePictures,
  ...guidePictures,
  ...ingredientPictures,
};
