export { AttachedFilesButton } from './components/AttachedFilesButton';
export { AttachmentsField } from './components/AttachmentsField';
