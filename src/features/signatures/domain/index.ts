export { excludeListedMembers } from './excludeListedMembers';
export { listPeople, type ListedPerson } from './signers';
