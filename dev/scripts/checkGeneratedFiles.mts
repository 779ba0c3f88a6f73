import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORIES = ['src/api/generated', 'server/migrations'];

function readGeneratedFiles(): Map<string, string> {
  const filePaths = GENERATED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return new Map(
    ['server/openapi.json', ...filePaths].map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
  );
}

const filesBefore = readGeneratedFiles();
execSync('npm run generate && npm run migration --prefix server', { stdio: 'inherit' });
const changedPaths = [...readGeneratedFiles()]
  .filter(([filePath, content]) => filesBefore.get(filePath) !== content)
  .map(([filePath]) => filePath);

if (changedPaths.length > 0) {
  console.error(
    `These generated files were out of date. Review and commit them:\n${changedPaths.join('\n')}`,
  );
  process.exitCode = 1;
}
