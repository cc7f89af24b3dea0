export { buildPhotoBlock } from './FormPhoto';
