import type { Core } from '../../../application/Core';
import type { PdfBuilder } from '../../../application/ports/PdfBuilder';
import { CompanyPrompt } from './CompanyPrompt';
import { DeliverFormUseCase } from './DeliverFormUseCase';

export interface DeliveryServices {
  deliver: DeliverFormUseCase;
  companyPrompt: CompanyPrompt;
}

export const deliveryServices = (core: Core, pdfBuilder: PdfBuilder): DeliveryServices => ({
  deliver: new DeliverFormUseCase(core, pdfBuilder),
  companyPrompt: new CompanyPrompt(core),
});
