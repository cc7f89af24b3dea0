export { formPaymentsToken, type FormPaymentsUseCase } from './FormPaymentsUseCase';
