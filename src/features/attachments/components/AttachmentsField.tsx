import { msg } from '@lingui/core/macro';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PushButton } from '../../../components';
import { useLocale } from '../../../hooks';
import { formAttachmentList, type AttachmentList } from '../domain/AttachmentList';
import { useAttachmentsField } from '../hooks/useAttachmentsField';
import { AttachmentRow } from './AttachmentRow';

interface AttachmentsFieldProps {
  /** The default is the form's own attachments. */
  list?: AttachmentList;
  attachLabel?: string;
}

/** The files of one list in the editor, and the button that adds to it. */
export function AttachmentsField({
  list = formAttachmentList,
  attachLabel,
}: AttachmentsFieldProps): ReactElement {
  const { t } = useLocale();
  const model = useAttachmentsField(list);
  return (
    <View className="gap-2">
      {model.files.map(file => (
        <AttachmentRow key={file.path} file={file} onRemove={model.confirmRemoval} />
      ))}
      <PushButton
        label={attachLabel ?? t(msg`Attach file`)}
        icon={Paperclip}
        look="tinted"
        busy={model.isAttaching}
        onPress={model.attachFiles}
      />
    </View>
  );
}
