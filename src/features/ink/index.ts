export { DrawingEditor } from './components/DrawingEditor';
export { InkCanvas } from './components/InkCanvas';
export { createPenMark, inkMarksSchema, type InkMark } from './domain/InkMark';
export { strokePath, type InkStroke } from './domain/InkStroke';
export { buildMarkDrawing, type InkSheet } from './domain/markDrawing';
export { useMarkHistory, type MarkHistory } from './hooks/useMarkHistory';
