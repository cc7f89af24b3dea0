import { CleanUpFilesUseCase } from './CleanUpFilesUseCase';
import { createServiceToken } from './ServiceToken';

export const cleanUpFilesToken = createServiceToken(
  'cleanUpFiles',
  core => new CleanUpFilesUseCase(core),
);

export const rebuildIndexToken = createServiceToken('rebuildIndex', ({ formStore }) => ({
  execute: () => formStore.rebuildStaleRows(),
}));
