export { AddPhotoUseCase } from './application/AddPhotoUseCase';
export { PhotosField } from './components/PhotosField';
export { buildPhotoBlock, formPhotoSchema } from './domain/FormPhoto';
