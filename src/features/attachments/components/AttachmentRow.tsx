import { msg } from '@lingui/core/macro';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GlyphButton, IconRow } from '../../../components';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import { useLocale } from '../../../hooks';
import { formatAttachmentSize } from '../domain/attachmentText';
import { useAttachmentOpener } from '../hooks/useAttachmentOpener';

interface AttachmentRowProps {
  file: AttachedFile;
  /** Without it the row is read-only. */
  onRemove?(file: AttachedFile): void;
}

/** A card that opens `file` in the system's viewer. */
export function AttachmentRow({ file, onRemove }: AttachmentRowProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const openFile = useAttachmentOpener(file);
  const { name } = file;
  const size = formatAttachmentSize(file.bytes, locale);
  return (
    <View className="flex-row items-center rounded-xl border border-border bg-card pr-1">
      <Pressable
        role="button"
        aria-label={t(msg`Open file ${name}`)}
        accessibilityHint={size}
        onPress={openFile}
        className="min-h-12 flex-1 p-3 active:opacity-70"
      >
        <IconRow
          icon={file.mimeType.startsWith('image/') ? FileImage : FileText}
          label={name}
          value={size}
        />
      </Pressable>
      {onRemove && (
        <GlyphButton
          name={t(msg`Remove file ${name}`)}
          icon={Trash2}
          size={20}
          look="quiet"
          onPress={() => onRemove(file)}
        />
      )}
    </View>
  );
}
