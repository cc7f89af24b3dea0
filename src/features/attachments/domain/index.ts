export type { AttachmentList } from './AttachmentList';
export { buildAttachmentBlock } from './attachmentText';
