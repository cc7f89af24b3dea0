import { msg } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fileUriResolverToken } from '../application/sharedTokens';
import { cacheKeys, useLocale, useService } from '../hooks';
import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface StoredImageProps {
  path: string;
  name: string;
  fit?: 'contain' | 'cover';
  /** For a zoomable image. Android otherwise decodes it once, for its first size, up to 2048 px. */
  fullResolution?: boolean;
  /** Gives the frame its size. */
  className: string;
}

/** An image from the vault. One that is gone or unreadable shows as missing. */
export function StoredImage({
  path,
  name,
  fit = 'contain',
  fullResolution = false,
  className,
}: StoredImageProps): ReactElement {
  const { t } = useLocale();
  const resolveFileUri = useService(fileUriResolverToken);
  const uri = useQuery({ queryKey: cacheKeys.fileUri(path), queryFn: () => resolveFileUri(path) });
  const [unreadable, setUnreadable] = useState<string>();
  return (
    <View className={`overflow-hidden ${className}`}>
      {uri.isError || unreadable === path ? (
        <View
          accessible
          role="img"
          aria-label={t(msg`${name} is missing`)}
          className="flex-1 items-center justify-center bg-muted"
        >
          <Glyph icon={ImageOff} colour="muted-foreground" />
          <Txt variant="tag" tone="muted" maxFontSizeMultiplier={1.3}>
            {t(msg`Missing`)}
          </Txt>
        </View>
      ) : uri.data ? (
        <Image
          accessible
          aria-label={name}
          source={{ uri: uri.data }}
          resizeMode={fit}
          resizeMethod={fullResolution ? 'none' : 'auto'}
          style={StyleSheet.absoluteFill}
          onError={() => setUnreadable(path)}
        />
      ) : null}
    </View>
  );
}
