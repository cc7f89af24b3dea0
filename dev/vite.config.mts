import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { createLinguiMacroPlugin } from './linguiMacroPlugin.mts';

const fromHere = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** `.web.js` picks libraries' own browser builds. The app has no such file. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const rolldownOptions = {
  resolve: { extensions },
  moduleTypes: { '.js': 'jsx' },
  // element-dropdown re-exports three types as values.
  shimMissingExports: true,
} as const;

export default defineConfig(({ mode }) => ({
  root: fromHere('.'),
  plugins: [createLinguiMacroPlugin()],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic' as const, importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwindcss(fromHere('../tailwind.config.js'))] } },
  optimizeDeps: { include: ['nativewind/jsx-dev-runtime'], rolldownOptions },
  build: {
    outDir: fromHere('../dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions,
  },
}));
