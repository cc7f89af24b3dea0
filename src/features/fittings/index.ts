export { FittingList } from './components/FittingList';
export { FittingOrderFields } from './components/FittingOrderFields';
export * from './domain';
