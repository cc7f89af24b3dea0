import type { Core } from '../../../application/Core';
import type { PdfBuilder } from '../../../application/ports/PdfBuilder';
import { CompanyPrompt } from './CompanyPrompt';
import { DeliverFormUseCase } from './DeliverFormUseCase';
import { FormHistoryUseCase } from './FormHistoryUseCase';

export interface DeliveryServices {
  deliver: DeliverFormUseCase;
  history: FormHistoryUseCase;
  companyPrompt: CompanyPrompt;
}

export const deliveryServices = (core: Core, pdfBuilder: PdfBuilder): DeliveryServices => ({
  deliver: new DeliverFormUseCase(core, pdfBuilder),
  history: new FormHistoryUseCase(core, pdfBuilder),
  companyPrompt: new CompanyPrompt(core),
});
