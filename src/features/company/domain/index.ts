export { createValidNumberSchema } from './companyEntries';
