import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { pictureMarkup } from './picture-markup.generated';

export type PictureName = keyof typeof pictureMarkup;

interface PictureProps {
  name: PictureName;
  /** The side of the square, in points. */
  size: number;
}

/** A bundled illustration. Screen readers skip it, so the control or text beside it carries the label. */
export const Picture = memo(function Picture({ name, size }: PictureProps): ReactElement {
  return (
    <View aria-hidden testID={`picture-${name}`}>
      <SvgXml xml={pictureMarkup[name]} width={size} height={size} />
    </View>
  );
});
