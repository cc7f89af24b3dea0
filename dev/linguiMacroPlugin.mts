import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Expands Lingui's macros as `babel.config.js` does. Babel runs only on files that import one. */
export function createLinguiMacroPlugin(): Plugin {
  return {
    name: 'lingui-macro',
    enforce: 'pre',
    // The dependency scan reads the source before the macro imports are replaced.
    config: () => ({
      optimizeDeps: {
        exclude: ['@lingui/core/macro'],
        include: ['@lingui/core'],
      },
    }),
    transform: {
      filter: { id: /\.tsx?$/, code: /@lingui\/core\/macro/ },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'],
          },
          plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
