import { msg } from '@lingui/core/macro';
import { photoSourceToken } from '../../../application/sharedTokens';
import { useAttempt, useBoundField, usePickedPaths } from '../../../components';
import { useLocale, useService } from '../../../hooks';
import { importLogoToken } from '../application/importLogoToken';

interface LogoFieldModel {
  path: string | null;
  busy: boolean;
  choose(): void;
  remove(): void;
}

export function useLogoField(): LogoFieldModel {
  const { t } = useLocale();
  const photoSource = useService(photoSourceToken);
  const importLogo = useService(importLogoToken);
  const uri = useBoundField<string | null>('logoUri');
  const aspect = useBoundField<number>('logoAspect');
  const pathsOf = usePickedPaths();
  const { attempt, busy } = useAttempt();
  return {
    path: uri.value,
    busy,
    choose: () =>
      attempt(t(msg`Could not add the logo`), async () => {
        const [picked] = await pathsOf(
          'library',
          await photoSource.fromLibrary(1, { keepOriginal: true }),
        );
        if (picked) {
          const logo = await importLogo(picked);
          uri.set(logo.path);
          aspect.set(logo.width / logo.height);
        }
      }),
    remove: () => uri.set(null),
  };
}
