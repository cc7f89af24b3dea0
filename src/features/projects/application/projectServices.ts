import type { Core } from '../../../application/Core';
import { RemoveProjectUseCase } from './RemoveProjectUseCase';
import { SaveProjectUseCase } from './SaveProjectUseCase';

export interface ProjectServices {
  save: SaveProjectUseCase;
  remove: RemoveProjectUseCase;
}

export const projectServices = (core: Core): ProjectServices => ({
  save: new SaveProjectUseCase(core),
  remove: new RemoveProjectUseCase(core),
});
