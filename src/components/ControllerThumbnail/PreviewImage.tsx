import { type ReactElement, useCallback, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { palette } from '@/theme/tokens';
import { Icon } from '@/components/common/Icon';
import { LoadingPlaceholder } from '@/components/notices/LoadingPlaceholder';
import { useSurfaceFonts } from '@/components/surface/useSurfaceFonts';

/** Resolves to an image URI, or to undefined when `signal` aborted first. */
export type LoadPreviewUri = (signal: AbortSignal) => Promise<string | undefined>;

export function toPngUri(base64: string): string {
  return `data:image/png;base64,${base64}`;
}

/**
 * Shows the image of a memoized `loadUri`, fitted to the parent. It loads only while its screen is
 * in front, and keeps the previous image until the next one is ready.
 */
export function PreviewImage({ loadUri }: { loadUri: LoadPreviewUri }): ReactElement {
  const [result, setResult] = useState<{ uri: string } | 'failed'>();
  const finishedLoader = useRef<LoadPreviewUri>(undefined);
  // A cached image needs no fonts, but the surface that it opens does.
  useSurfaceFonts();

  useActiveEffect(
    useCallback(() => {
      if (finishedLoader.current === loadUri) return undefined;
      const abortController = new AbortController();
      const { signal } = abortController;
      loadUri(signal).then(
        (uri) => {
          if (uri === undefined || signal.aborted) return;
          finishedLoader.current = loadUri;
          setResult({ uri });
        },
        () => signal.aborted || setResult('failed')
      );
      return () => abortController.abort();
    }, [loadUri])
  );

  return (
    <View aria-hidden style={styles.frame}>
      {result === undefined && <LoadingPlaceholder label="Loading preview" style={styles.fill} />}
      {result === 'failed' && <Icon name="image-off-outline" color={palette.textTertiary} />}
      {typeof result === 'object' && (
        <Image testID="preview-image" source={result} resizeMode="contain" style={styles.fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  fill: { position: 'absolute', width: '100%', height: '100%' },
});
