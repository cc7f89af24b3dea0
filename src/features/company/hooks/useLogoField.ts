import { keepImage } from '../../../application/keepImage';
import { useAttempt, useBoundField, usePickedPaths } from '../../../components';
import { useService } from '../../../hooks';

/** About twice what the widest logo takes on a page. */
const logoLongEdge = 1000;

interface LogoFieldModel {
  path: string | null;
  busy: boolean;
  choose(): void;
  remove(): void;
}

export function useLogoField(): LogoFieldModel {
  const core = useService('core');
  const uri = useBoundField<string | null>('logoUri');
  const aspect = useBoundField<number>('logoAspect');
  const pathsOf = usePickedPaths();
  const { attempt, busy } = useAttempt();
  return {
    path: uri.value,
    busy,
    choose: () =>
      attempt('Could not add the logo', async () => {
        const [picked] = await pathsOf('library', await core.photoSource.fromLibrary(1));
        if (picked) {
          const logo = await keepImage(core, picked, logoLongEdge, { format: 'png' });
          uri.set(logo.path);
          aspect.set(logo.width / logo.height);
        }
      }),
    remove: () => uri.set(null),
  };
}
