import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const SERVER_OUTPUT_DIRECTORY = 'server/dist';
/** The only paths that a release may be built from. Metro generates `__prelude__`. */
const APP_SOURCE_PATTERN =
  /^(index\.js$|app\.json$|src\/(?!__tests__\/)|node_modules\/(?!react-native-web\/|react-dom\/))|\/__prelude__$/;
const SERVER_SOURCE_PATTERN = /^server\/src\//;
const TEST_LOGIN_DOMAIN = 'lakeside.example';

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

/** Returns the paths of the files that went into an output file, relative to the project. */
function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => path.relative('.', path.resolve(path.dirname(sourceMapPath), source)));
}

function assertNoDevelopmentCode(outputDirectory: string, allowedSourcePattern: RegExp): void {
  const outputPaths = readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const sourcePaths = outputPaths
    .filter((outputPath) => outputPath.endsWith('.map'))
    .flatMap(readSourcePaths);
  if (sourcePaths.length === 0) throw new Error(`${outputDirectory} has no source maps`);

  const forbiddenPaths = sourcePaths.filter((sourcePath) => !allowedSourcePattern.test(sourcePath));
  if (forbiddenPaths.length > 0) throw new Error(`${outputDirectory} includes ${forbiddenPaths.join(', ')}`);

  const pathWithLogin = outputPaths.find((outputPath) =>
    readFileSync(outputPath).includes(TEST_LOGIN_DOMAIN),
  );
  if (pathWithLogin) throw new Error(`${pathWithLogin} contains ${TEST_LOGIN_DOMAIN}`);

  console.log(`${outputDirectory}: ${sourcePaths.length} source files, none for development or tests`);
}

function checkAppBundle(platform: string): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `lanebell-${platform}-`));
  const bundlePath = path.join(outputDirectory, 'main.bundle');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  try {
    runCommand('react-native', [
      'bundle',
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ]);
    assertNoDevelopmentCode(outputDirectory, APP_SOURCE_PATTERN);

    runCommand(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
    console.log(`${platform}: ${statSync(bytecodePath).size} bytes of Hermes bytecode`);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function checkServerBuild(): void {
  runCommand('npm', ['run', 'build', '--prefix', 'server']);
  assertNoDevelopmentCode(SERVER_OUTPUT_DIRECTORY, SERVER_SOURCE_PATTERN);
}

checkAppBundle('ios');
checkAppBundle('android');
checkServerBuild();
