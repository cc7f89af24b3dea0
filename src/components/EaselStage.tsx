import { msg } from '@lingui/core/macro';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { UnreadableImageError } from '../application/Easel';
import {
  fileUriResolverToken,
  idGeneratorToken,
  sceneCaptureToken,
} from '../application/sharedTokens';
import { LocalizedError } from '../domain/errors';
import type { Extent, Scene } from '../domain/Scene';
import { useService } from '../hooks';
import { dayPalette } from '../theme';
import { DrawingView } from './DrawingView';

declare module 'react-native' {
  interface ImagePropsBase {
    /** A documented Android prop that React Native's TypeScript definitions omit. */
    resizeMultiplier?: number;
  }
}

const drawingTimeout = 20_000;

/** Android may decode a local image at only 3/4 of the size requested, and then upscales it. */
const decodeSizeMultiplier = 4 / 3;

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  image: { position: 'absolute' },
  paper: { backgroundColor: dayPalette.paper },
});

interface StagedScene {
  key: string;
  scene: Scene;
  uris: string[];
  /** Sized in pixels over the pixel ratio, since a capture takes the view's own pixel size. */
  width: number;
  opaque: boolean;
  onReady(view: View): void;
  onFailure(error: Error): void;
}

function SceneView({
  staged: { scene, uris, width, opaque, onReady, onFailure },
}: {
  staged: StagedScene;
}): ReactElement {
  const view = useRef<View>(null);
  const [awaited] = useState(() => new Set<number | 'layout'>(['layout', ...uris.keys()]));
  const arrived = (part: number | 'layout'): void => {
    if (awaited.delete(part) && awaited.size === 0) {
      requestAnimationFrame(() =>
        requestAnimationFrame(() => view.current && onReady(view.current)),
      );
    }
  };
  const scale = width / scene.width;
  return (
    <View
      ref={view}
      testID="captured-scene"
      collapsable={false}
      style={[opaque && styles.paper, { width, height: scene.height * scale }]}
      onLayout={() => arrived('layout')}
    >
      {scene.images.map((image, index) => (
        <Image
          key={index}
          source={{ uri: uris[index] }}
          resizeMode="contain"
          resizeMultiplier={decodeSizeMultiplier}
          fadeDuration={0}
          style={[
            styles.image,
            {
              left: image.x * scale,
              top: image.y * scale,
              width: image.width * scale,
              height: image.height * scale,
            },
          ]}
          onLoad={() => arrived(index)}
          onError={() => onFailure(new UnreadableImageError())}
        />
      ))}
      <DrawingView drawing={scene} width={width} />
    </View>
  );
}

const unreadable = (): never => {
  throw new UnreadableImageError();
};

/**
 * Where the easel's scenes are mounted and captured. Put it before an opaque sibling that covers
 * it. A full-screen modal needs its own, since iOS takes what lies beneath out of the window.
 */
export function EaselStage(): ReactNode {
  const { easel, viewCapture } = useService(sceneCaptureToken);
  const resolveFileUri = useService(fileUriResolverToken);
  const newId = useService(idGeneratorToken);
  const [staged, setStaged] = useState<StagedScene>();

  useEffect(
    () =>
      easel.attach({
        measure: path =>
          resolveFileUri(path)
            .then(
              uri =>
                new Promise<Extent>((resolve, reject) =>
                  Image.getSize(
                    uri,
                    (width, height) =>
                      width > 0 && height > 0 ? resolve({ width, height }) : reject(),
                    reject,
                  ),
                ),
            )
            .catch(unreadable),
        paint: async (scene, pixelWidth, format) => {
          const uris = await Promise.all(
            scene.images.map(({ path }) => resolveFileUri(path)),
          ).catch(unreadable);
          let timer: ReturnType<typeof setTimeout> | undefined;
          try {
            const view = await new Promise<View>((onReady, onFailure) => {
              timer = setTimeout(
                () => onFailure(new LocalizedError(msg`The page took too long to draw.`)),
                drawingTimeout,
              );
              setStaged({
                key: newId(),
                scene,
                uris,
                width: pixelWidth / PixelRatio.get(),
                opaque: format.format === 'jpg',
                onReady,
                onFailure,
              });
            });
            return await viewCapture.capture(view, format);
          } finally {
            clearTimeout(timer);
            setStaged(undefined);
          }
        },
      }),
    [easel, newId, resolveFileUri, viewCapture],
  );

  return (
    staged && (
      <View aria-hidden style={styles.stage}>
        <SceneView key={staged.key} staged={staged} />
      </View>
    )
  );
}
