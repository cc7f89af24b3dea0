export { FittingList } from './components/FittingList';
export * from './domain';
