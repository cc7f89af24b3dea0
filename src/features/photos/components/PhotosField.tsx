import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TitledGroup, Waiting } from '../../../components';
import { limits } from '../../../domain/limits';
import { usePhotoSheet } from '../hooks/usePhotoSheet';
import { usePhotosField } from '../hooks/usePhotosField';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoRow } from './PhotoRow';
import { PhotoSheet } from './PhotoSheet';

/** The editor section for the form's photos. */
export function PhotosField(): ReactElement {
  const model = usePhotosField();
  const sheet = usePhotoSheet();
  const photoCount = model.photoKeys.length;
  return (
    <TitledGroup
      title={photoCount > 0 ? `Photos · ${photoCount} of ${limits.photos}` : 'Photos'}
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
          label="Add photo"
          icon={Camera}
          disabled={model.isImporting}
          onPress={() => model.importPhotos('camera')}
        />
        <AddPhotoTile
          label="From library"
          icon={Images}
          disabled={model.isImporting}
          onPress={() => model.importPhotos('library')}
        />
      </View>
      <PhotoSheet photoCount={photoCount} sheet={sheet} />
    </TitledGroup>
  );
}
