import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { borderWidth, createThemedStyles, radius } from '@/design-system';
import type { TapePhoto } from '@/services/device/tape-camera';
import type { Point } from '@/services/tape-reader';

import { createViewport, toPhotoPoint, toViewPoint } from './photo-viewport';

const MARKER_SIZE = 28;

interface TapePhotoViewProps {
  photo: TapePhoto;
  zoom?: number;
  /** Ringed on the photo. Like the argument of `onTap`, it is in the photo's pixels. */
  markPoint?: Point | null;
  onTap?: (photoPoint: Point) => void;
}

/** The still photo, filling the spare height of its step. */
export function TapePhotoView({
  photo,
  zoom = 1,
  markPoint,
  onTap,
}: TapePhotoViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewSize, setViewSize] = useState({ width: 1, height: 1 });
  // A taller view would crop the sides of the photo, where the mark may be.
  const maxHeight = useWindowDimensions().width;
  const viewport = createViewport(photo, viewSize, zoom);
  const marker = markPoint && toViewPoint(markPoint, photo, viewport);

  return (
    <View
      accessible
      role="img"
      aria-label={t('camera.photo')}
      style={[styles.frame, { maxHeight }]}
      onLayout={({ nativeEvent: { layout } }) => setViewSize(layout)}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
        onTap?.(toPhotoPoint({ x: locationX, y: locationY }, photo, viewport))
      }
    >
      {/* A touch's location is relative to the view that it hits, which must be the frame. */}
      <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
        <Image source={photo.source} style={viewport} />
        {marker && <View style={[styles.marker, { left: marker.x, top: marker.y }]} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 160,
    marginVertical: 'auto',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  untouchable: { pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: borderWidth.selected,
    borderColor: 'white',
  },
}));
