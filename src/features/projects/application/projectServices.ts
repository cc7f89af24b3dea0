import type { Core } from '../../../application/Core';
import { RemoveProjectUseCase } from './RemoveProjectUseCase';
import { SaveProjectUseCase } from './SaveProjectUseCase';
import { ShareRegisterUseCase } from './ShareRegisterUseCase';

export interface ProjectServices {
  save: SaveProjectUseCase;
  remove: RemoveProjectUseCase;
  shareRegister: ShareRegisterUseCase;
}

export const projectServices = (core: Core): ProjectServices => ({
  save: new SaveProjectUseCase(core),
  remove: new RemoveProjectUseCase(core),
  shareRegister: new ShareRegisterUseCase(core),
});
