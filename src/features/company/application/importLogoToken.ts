import { keepImage } from '../../../application/keepImage';
import { createServiceToken } from '../../../application/ServiceToken';

/** About twice what the widest logo takes on a page. */
const logoLongEdge = 1000;

/** Stores a picked image as a logo, and resolves its path and size. */
export const importLogoToken = createServiceToken(
  'importLogo',
  core => (pickedPath: string) => keepImage(core, pickedPath, logoLongEdge, { format: 'png' }),
);
