import { msg } from '@lingui/core/macro';
import { defineVocabulary } from '../../../../domain/Vocabulary';

export const billingVocabulary = defineVocabulary('billing', {
  quoteStatement: msg`By signing, the customer accepts this quote and authorizes the work.`,
  ticketStatement: msg`The signature confirms hours and quantities only, and not prices.`,
  /** Describes the credit that a source's discount becomes on an invoice for several forms. */
  discount: msg`Discount`,
});
