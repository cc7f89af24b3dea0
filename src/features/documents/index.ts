export { CapturedPdfBuilder } from './application/CapturedPdfBuilder';
