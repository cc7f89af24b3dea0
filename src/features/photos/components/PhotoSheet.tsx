import { msg } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement, ReactNode } from 'react';
import { ActionBar, FullSheet, GlyphButton, PushButton, useFieldValue } from '../../../components';
import { useLocale } from '../../../hooks';
import { getPhotoTitle, type FormPhoto } from '../domain/FormPhoto';
import type { PhotoSheetModel } from '../hooks/usePhotoSheet';
import { PhotoMarkupEditor } from './PhotoMarkupEditor';
import { PhotoViewer } from './PhotoViewer';

interface PhotoSheetProps {
  photoCount: number;
  sheet: PhotoSheetModel;
}

function PhotoSheetContent({ photoCount, sheet }: PhotoSheetProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { index, mode, openPhoto } = sheet;
  const photos: FormPhoto[] = useFieldValue('photos');
  const photo = photos[index];
  const title = getPhotoTitle(index, locale);
  if (!photo) {
    return null;
  }
  if (mode === 'markup') {
    return <PhotoMarkupEditor fieldName={`photos.${index}`} photo={photo} title={title} />;
  }
  return (
    <>
      <PhotoViewer photo={photo} title={title} />
      <ActionBar>
        <GlyphButton
          name={t(msg`Previous photo`)}
          icon={ChevronLeft}
          look="tinted"
          disabled={index === 0}
          onPress={() => openPhoto(index - 1, 'view')}
        />
        <PushButton
          label={t(msg`Mark up`)}
          icon={PencilLine}
          className="flex-1"
          onPress={() => openPhoto(index, 'markup')}
        />
        <GlyphButton
          name={t(msg`Next photo`)}
          icon={ChevronRight}
          look="tinted"
          disabled={index === photoCount - 1}
          onPress={() => openPhoto(index + 1, 'view')}
        />
      </ActionBar>
    </>
  );
}

/** The viewer and the markup editor share one modal, since iOS presents one at a time. */
export function PhotoSheet(props: PhotoSheetProps): ReactElement {
  const { t } = useLocale();
  const { isOpen, index, mode, closeSheet } = props.sheet;
  const photoNumber = index + 1;
  const isMarkup = mode === 'markup';
  return (
    <FullSheet
      open={isOpen}
      title={
        isMarkup
          ? t(msg`Mark up photo ${photoNumber}`)
          : t(msg`Photo ${photoNumber} of ${{ photoCount: props.photoCount }}`)
      }
      onClose={closeSheet}
      trailing={
        isMarkup && (
          <GlyphButton name={t(msg`Done`)} icon={Check} look="primary" onPress={closeSheet} />
        )
      }
    >
      <PhotoSheetContent {...props} />
    </FullSheet>
  );
}
