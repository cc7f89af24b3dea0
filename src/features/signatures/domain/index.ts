export { listPeople, type ListedPerson } from './signers';
