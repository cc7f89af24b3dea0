export { PhotosField } from './components/PhotosField';
