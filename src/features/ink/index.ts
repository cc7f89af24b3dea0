export { InkCanvas } from './components/InkCanvas';
export { strokePath, type InkStroke } from './domain/InkStroke';
