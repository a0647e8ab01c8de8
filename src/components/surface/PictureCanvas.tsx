import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { recordPicture } from './drawing/recordPicture';

export interface SharedPicture {
  picture: SharedValue<SkPicture>;
  /** Shows `picture` without rendering in React, and takes ownership of it. Stable. */
  publishPicture: (picture: SkPicture) => void;
}

/**
 * Only the UI thread knows when it has finished with a picture, so it disposes them. It stays one
 * picture behind, because a Canvas that is mounting reads the current one on the JavaScript thread.
 */
function replacePicture(
  current: SharedValue<SkPicture>,
  previous: SharedValue<SkPicture | null>,
  picture: SkPicture
): void {
  'worklet';
  previous.get()?.dispose();
  previous.set(current.get());
  current.set(picture);
}

export function useSharedPicture(): SharedPicture {
  const [emptyPicture] = useState(() => recordPicture(() => undefined));
  const picture = useSharedValue(emptyPicture);
  const previousPicture = useSharedValue<SkPicture | null>(null);
  const publishPicture = useCallback(
    (nextPicture: SkPicture) => scheduleOnUI(replacePicture, picture, previousPicture, nextPicture),
    [picture, previousPicture]
  );
  return { picture, publishPicture };
}

/** Fills its parent. Memoized, because rendering a Canvas again rebuilds its display list. */
export const PictureCanvas = memo(function PictureCanvas(props: Pick<SharedPicture, 'picture'>) {
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={props.picture} />
    </Canvas>
  );
});
