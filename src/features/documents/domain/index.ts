export { buildContentBlocks } from './formBlocks';
