export { DrawingEditor } from './components/DrawingEditor';
export { InkCanvas } from './components/InkCanvas';
export { useMarkHistory, type MarkHistory } from './hooks/useMarkHistory';
export * from './domain';
