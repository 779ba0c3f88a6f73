import path from 'node:path';
import { build } from 'esbuild';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '..');

await build({
  absWorkingDir: SERVER_DIRECTORY,
  entryPoints: ['widget/main.ts'],
  outfile: 'dist/widget.js',
  bundle: true,
  minify: true,
  target: 'es2022',
  loader: { '.css': 'text' },
});
