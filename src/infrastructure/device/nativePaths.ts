import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { temporaryFolder } from '../../application/ports/FileVault';

/** Resolves a vault path against the cache directory if temporary, else the documents directory. */
export function toAbsolutePath(path: string): string {
  const segments = path.split('/');
  if (segments.some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`path must be relative and normalized, received "${path}"`);
  }
  const root = segments[0] === temporaryFolder ? CachesDirectoryPath : DocumentDirectoryPath;
  return `${root}/${path}`;
}

/** Converts a vault path to a percent-encoded `file://` URI. */
export function toFileUri(path: string): string {
  return `file://${toAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

/**
 * Converts a native library's result, a `file://` URI or an absolute path, to an absolute path.
 * react-native-fs strips the scheme but does not percent-decode.
 */
export function parseNativeLocation(location: string): string {
  const scheme = 'file://';
  return location.startsWith(scheme) ? decodeURIComponent(location.slice(scheme.length)) : location;
}

export function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}
