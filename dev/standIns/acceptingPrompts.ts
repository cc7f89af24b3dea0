import type { SendPrompts } from '../../src/features/delivery/application/SendPrompts';

/** Stands in for a user who goes on at every question, keeps the form's ticks and never signs. */
export const acceptingPrompts: SendPrompts = {
  confirmLoss: async () => true,
  confirmReview: async () => true,
  confirmSigning: async () => false,
  confirmLargeFiles: async () => true,
  offerCompanySetup: async () => true,
  chooseCompanyLanguage: async suggestedLanguage => suggestedLanguage,
  chooseFormLanguage: async suggestedLanguage => suggestedLanguage,
  chooseRecipients: async ({ form }) => ({ contactIds: form.copyTo, isStanding: false }),
  collectSignature: async () => undefined,
  reportNoMailAccount: async () => undefined,
  showField: () => undefined,
  showProgress: () => undefined,
};
