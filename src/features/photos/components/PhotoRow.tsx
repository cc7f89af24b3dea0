import { msg } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Cells, GlyphButton, PushButton, TextField, Txt, useFieldValue } from '../../../components';
import { limits } from '../../../domain/limits';
import { useLocale } from '../../../hooks';
import { getPhotoTitle, type FormPhoto } from '../domain/FormPhoto';
import type { PhotoSheetMode } from '../hooks/usePhotoSheet';
import { MarkedPhoto } from './MarkedPhoto';

/** The height of the caption input beside it. */
const thumbnailSize = 98;
/** Caps the clipped overflow of a panorama, whose whole overlay is rasterized. */
const maximumCropRatio = 2;

function getThumbnailScale({ width, height }: FormPhoto): number {
  return (
    thumbnailSize / Math.max(Math.min(width, height), Math.max(width, height) / maximumCropRatio)
  );
}

interface PhotoRowProps {
  index: number;
  photoCount: number;
  onOpen(index: number, mode: PhotoSheetMode): void;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
}

export function PhotoRow({
  index,
  photoCount,
  onOpen,
  onMove,
  onRemove,
}: PhotoRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const fieldName = `photos.${index}`;
  const photo: FormPhoto | undefined = useFieldValue(fieldName);
  const title = getPhotoTitle(index, locale);
  const photoNumber = index + 1;
  if (!photo) {
    return null;
  }
  return (
    <View className="gap-2 rounded-xl border border-border bg-card p-3">
      <Txt aria-hidden variant="label" tone="muted">
        {title}
      </Txt>
      <Cells>
        <Pressable
          role="button"
          aria-label={t(msg`View photo ${photoNumber}`)}
          onPress={() => onOpen(index, 'view')}
          className="items-center justify-center overflow-hidden rounded-lg bg-muted active:opacity-70"
          style={{ width: thumbnailSize, height: thumbnailSize }}
        >
          <MarkedPhoto photo={photo} name={title} scale={getThumbnailScale(photo)} />
        </Pressable>
        <TextField
          name={`${fieldName}.caption`}
          label={t(msg`Photo ${photoNumber} caption`)}
          unlabelled
          placeholder={t(msg`Caption`)}
          multiline
          limit={limits.cellCharacters}
          className="grow basis-32"
        />
      </Cells>
      <View className="-mr-2 flex-row flex-wrap items-center justify-between">
        <PushButton
          label={t(msg`Mark up`)}
          name={t(msg`Mark up photo ${photoNumber}`)}
          icon={PencilLine}
          look="tinted"
          onPress={() => onOpen(index, 'markup')}
        />
        <View className="flex-row">
          <GlyphButton
            name={t(msg`Move photo ${photoNumber} up`)}
            icon={ArrowUp}
            size={20}
            look="quiet"
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <GlyphButton
            name={t(msg`Move photo ${photoNumber} down`)}
            icon={ArrowDown}
            size={20}
            look="quiet"
            disabled={index === photoCount - 1}
            onPress={() => onMove(index, index + 1)}
          />
          <GlyphButton
            name={t(msg`Remove photo ${photoNumber}`)}
            icon={Trash2}
            size={20}
            look="quiet"
            onPress={() => onRemove(index)}
          />
        </View>
      </View>
    </View>
  );
}
