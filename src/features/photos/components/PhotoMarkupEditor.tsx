import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StoredImage, useBoundField } from '../../../components';
import { useLocale } from '../../../hooks';
import { DrawingEditor, useMarkHistory, type InkMark } from '../../ink';
import type { FormPhoto } from '../domain/FormPhoto';

interface PhotoMarkupEditorProps {
  /** The dotted field that holds `photo`. */
  fieldName: string;
  photo: FormPhoto;
  title: string;
}

export function PhotoMarkupEditor({
  fieldName,
  photo,
  title,
}: PhotoMarkupEditorProps): ReactElement {
  const { t } = useLocale();
  const marks = useBoundField<InkMark[]>(`${fieldName}.marks`);
  const history = useMarkHistory(marks.value, marks.set);
  return (
    <DrawingEditor
      name={t(msg`Photo markup`)}
      sheet={{ width: photo.width, height: photo.height }}
      history={history}
      background={<StoredImage path={photo.uri} name={title} className="flex-1" />}
      hasArrowTool
      initialTool="arrow"
      initialColour="red"
    />
  );
}
