import type { ChangeLoss } from '../../domain/commands/FormCommand';
import type { FieldForm } from '../../domain/entities/FieldForm';
import type { ReviewItem } from '../../domain/services/review';

/** The questions that use cases ask about a form. Each resolves whether to go on. */
export interface FormPrompts {
  confirmLoss(form: FieldForm, loss: ChangeLoss): Promise<boolean>;
  confirmReview(form: FieldForm, items: ReviewItem[], nextStep: 'sign' | 'send'): Promise<boolean>;
  /** Opens the form's editor, at the field with this dotted name if one is given. */
  showField(formId: string, fieldName: string | undefined): void;
}
