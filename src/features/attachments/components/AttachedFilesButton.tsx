import { msg, plural } from '@lingui/core/macro';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { BottomSheet, PushButton } from '../../../components';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import { useLocale } from '../../../hooks';
import { AttachmentRow } from './AttachmentRow';

/** Opens a read-only list of `files`. */
export function AttachedFilesButton({ files }: { files: AttachedFile[] }): ReactElement {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const fileCount = files.length;
  return (
    <>
      <PushButton
        label={t(msg`${plural(fileCount, { one: '# attached file', other: '# attached files' })}`)}
        icon={Paperclip}
        look="tinted"
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet open={isOpen} title={t(msg`Attached files`)} onClose={() => setIsOpen(false)}>
        {files.map(file => (
          <AttachmentRow key={file.path} file={file} />
        ))}
      </BottomSheet>
    </>
  );
}
