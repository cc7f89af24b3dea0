export { AddPhotoUseCase } from './application/AddPhotoUseCase';
export { PhotosField } from './components/PhotosField';
export * from './domain';
