export { createPenMark, inkMarksSchema, type InkMark } from './InkMark';
export { strokePath, type InkStroke } from './InkStroke';
export { buildMarkDrawing, type InkSheet } from './markDrawing';
