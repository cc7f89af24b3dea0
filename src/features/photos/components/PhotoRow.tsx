import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { GlyphButton, StoredImage, TextField } from '../../../components';
import { limits } from '../../../domain/limits';
import { getPhotoTitle, type FormPhoto } from '../domain/FormPhoto';

interface PhotoRowProps {
  listName: string;
  index: number;
  photoCount: number;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
}

export function PhotoRow({
  listName,
  index,
  photoCount,
  onMove,
  onRemove,
}: PhotoRowProps): ReactNode {
  const name = `${listName}.${index}`;
  const photo: FormPhoto | undefined = useWatch({ name });
  const title = getPhotoTitle(index);
  const noun = title.toLowerCase();
  return (
    photo && (
      <View className="gap-2 rounded-xl border border-border bg-card p-3">
        <View className="flex-row items-end gap-3">
          <StoredImage path={photo.uri} name={title} fit="cover" className="h-24 w-24 rounded-lg" />
          <TextField
            name={`${name}.caption`}
            label={`${title} caption`}
            multiline
            limit={limits.cellCharacters}
            className="flex-1"
          />
        </View>
        <View className="flex-row justify-end">
          <GlyphButton
            name={`Move ${noun} up`}
            icon={ArrowUp}
            size={20}
            look="quiet"
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <GlyphButton
            name={`Move ${noun} down`}
            icon={ArrowDown}
            size={20}
            look="quiet"
            disabled={index === photoCount - 1}
            onPress={() => onMove(index, index + 1)}
          />
          <GlyphButton
            name={`Remove ${noun}`}
            icon={Trash2}
            size={20}
            look="quiet"
            onPress={() => onRemove(index)}
          />
        </View>
      </View>
    )
  );
}
