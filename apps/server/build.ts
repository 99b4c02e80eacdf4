import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// Workspace packages are TypeScript source and must be bundled; the rest load from node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@muster/')),
});
