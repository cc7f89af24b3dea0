export { buildPhotoBlock, formPhotoSchema } from './FormPhoto';
