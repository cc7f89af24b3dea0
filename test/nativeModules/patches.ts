import { readFileSync } from 'node:fs';

/**
 * Checks the installed native source for a patch's `addedCode`. A fake behaves as the unpatched
 * library without it, so a patch that is lost in an upgrade fails a test.
 */
export function isPatchApplied(sourcePath: string, addedCode: string) {
  return readFileSync(`node_modules/${sourcePath}`, 'utf8').includes(addedCode);
}
