import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Icon, Picture, radius, themes } from '@/design-system';
import { usePictureMarkup } from '@/hooks/content/use-picture-markup';
import type { ContentPackage } from '@/services/content/content-package';

/** The pictures have pale backdrops in dark mode too. */
const { colors } = themes.light;

interface ContentPictureProps {
  installed: ContentPackage | undefined;
  path: string | undefined;
  /** The side of the square, in points. */
  size: number;
  /** Marks the picture as something not to do. */
  isWarning?: boolean;
}

/** A downloaded illustration. It is decorative: the text or control beside it has the label. */
export function ContentPicture({
  installed,
  path,
  size,
  isWarning = false,
}: ContentPictureProps): ReactElement {
  const markup = usePictureMarkup(installed, path);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {markup === null && <Picture name="training" size={size} />}
      {markup ? <SvgXml xml={markup} width={size} height={size} /> : null}
      {isWarning && (
        <View style={[styles.warning, { padding: size / 40 }]}>
          <Icon name="close" size={Math.max(20, size / 5)} color={colors.page} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
