import { msg } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TitledGroup, Waiting } from '../../../components';
import { useLocale } from '../../../hooks';
import { usePhotoSheet } from '../hooks/usePhotoSheet';
import { usePhotosField } from '../hooks/usePhotosField';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoRow } from './PhotoRow';
import { PhotoSheet } from './PhotoSheet';

/** The editor section for the form's photos. */
export function PhotosField(): ReactElement {
  const { t } = useLocale();
  const model = usePhotosField();
  const sheet = usePhotoSheet();
  const photoCount = model.photoKeys.length;
  return (
    <TitledGroup
      title={
        photoCount > 0
          ? t(msg`Photos · ${photoCount} of ${{ maxPhotoCount: model.maxPhotoCount }}`)
          : t(msg`Photos`)
      }
      bare
    >
      {model.photoKeys.map((key, index) => (
        <PhotoRow
          key={key}

          index={index}
          photoCount={photoCount}
          onOpen={sheet.openPhoto}
          onMove={model.movePhoto}
          onRemove={model.confirmRemoval}
        />
      ))}
      {model.isImporting && <Waiting />}
      <View className="flex-row flex-wrap gap-2">
        <AddPhotoTile
          label={t(msg`Add photo`)}
          icon={Camera}
          disabled={model.isImporting}
          onPress={() => model.importPhotos('camera')}
        />
        <AddPhotoTile
          label={t(msg`From library`)}
          icon={Images}
          disabled={model.isImporting}
          onPress={() => model.importPhotos('library')}
        />
      </View>
      <PhotoSheet photoCount={photoCount} sheet={sheet} />
    </TitledGroup>
  );
}
