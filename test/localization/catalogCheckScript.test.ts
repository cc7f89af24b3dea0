/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const buildCatalog = entries =>
  Object.entries(entries)
    .map(([message, translation]) => `msgid "${message}"\nmsgstr "${translation}"\n`)
    .join('\n');

const projectFiles = {
  'lingui.config.js': `module.exports = require(${JSON.stringify(resolve('lingui.config.js'))});`,
  'src/labels.ts':
    "import { msg } from '@lingui/core/macro'; export const listLabels = name => [msg`Save`, msg`To ${name}`];",
  'src/locales/en.po': buildCatalog({ Save: 'Save', 'To {name}': 'To {name}', Print: 'Print' }),
  'src/locales/en-US.po': '',
  'src/locales/es.po': buildCatalog({ Save: '', 'To {name}': 'Para {nombre}' }),
  'src/locales/fr.po': buildCatalog({ Save: 'Enregistrer' }),
};

test('the catalogue check exits with status 1 and names each faulty entry', () => {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'catalog-check-'));
  mkdirSync(join(projectDirectory, 'src/locales'), { recursive: true });
  for (const [path, text] of Object.entries(projectFiles)) {
    writeFileSync(join(projectDirectory, path), text);
  }

  const { status, stderr } = spawnSync(process.execPath, [resolve('scripts/catalogs/check.mjs')], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
  rmSync(projectDirectory, { recursive: true });

  expect(stderr.trim().split('\n').sort()).toEqual([
    expect.stringContaining('en.po: stale entry'),
    expect.stringContaining('es.po: mismatched placeholders'),
    expect.stringContaining('es.po: missing translation'),
    expect.stringContaining('fr.po: not extracted'),
  ]);
  expect(status).toBe(1);
});
