import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DrawingView, StoredImage } from '../../../components';
import { buildPhotoOverlay, type FormPhoto } from '../domain/FormPhoto';

interface MarkedPhotoProps {
  photo: FormPhoto;
  /** The accessible name. */
  name: string;
  /** Points on screen per pixel of the photo. */
  scale: number;
}

export function MarkedPhoto({ photo, name, scale }: MarkedPhotoProps): ReactElement {
  return (
    <View>
      <StoredImage path={photo.uri} name={name} className="absolute inset-0" />
      <DrawingView drawing={buildPhotoOverlay(photo)} width={photo.width * scale} />
    </View>
  );
}
