import { createServiceToken } from './ServiceToken';

export const clockToken = createServiceToken('clock', ({ now }) => now);

export const idGeneratorToken = createServiceToken('idGenerator', ({ newId }) => newId);

export const catalogToken = createServiceToken('catalog', ({ catalog }) => catalog);

export const formSessionsToken = createServiceToken('formSessions', ({ sessions }) => sessions);

export const photoSourceToken = createServiceToken('photoSource', ({ photoSource }) => photoSource);

export const fatalErrorsToken = createServiceToken('fatalErrors', ({ fatalErrors }) => fatalErrors);

export const localePreferencesToken = createServiceToken(
  'localePreferences',
  ({ localePreferences }) => localePreferences,
);

export const fileUriResolverToken = createServiceToken(
  'fileUriResolver',
  ({ files }) =>
    (path: string) =>
      files.uriOf(path),
);

/** What the view that captures scenes needs. */
export const sceneCaptureToken = createServiceToken('sceneCapture', ({ easel, viewCapture }) => ({
  easel,
  viewCapture,
}));
