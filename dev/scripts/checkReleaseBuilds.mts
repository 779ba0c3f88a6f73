import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const DEVELOPMENT_PATH =
  /^(dev|e2e|src\/__tests__|server\/(dev|test|bench)|node_modules\/react-native-web)\//;
const TEST_LOGIN_DOMAIN = 'lakeside.example';

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

/** Reads the source map beside `outputPath` to find what went into it. */
function assertNoDevelopmentCode(outputPath: string): void {
  const { sources } = JSON.parse(readFileSync(`${outputPath}.map`, 'utf8')) as { sources: string[] };
  const developmentSource = sources
    .map((source) => path.relative('.', path.resolve(path.dirname(outputPath), source)))
    .find((source) => DEVELOPMENT_PATH.test(source));
  if (developmentSource) throw new Error(`${outputPath} includes ${developmentSource}`);
  if (readFileSync(outputPath, 'utf8').includes(TEST_LOGIN_DOMAIN))
    throw new Error(`${outputPath} contains ${TEST_LOGIN_DOMAIN}`);
}

function checkAppBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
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
  assertNoDevelopmentCode(bundlePath);

  runCommand(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(
    `${platform}: ${statSync(`${bundlePath}.hbc`).size} bytes of Hermes bytecode, no development code`,
  );
}

function checkServerBuild(): void {
  runCommand('npm', ['run', 'build', '--prefix', 'server']);
  const sourceMapPaths = readdirSync('server/dist', { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.js.map'),
  );
  for (const sourceMapPath of sourceMapPaths)
    assertNoDevelopmentCode(path.join('server/dist', sourceMapPath.replace(/\.map$/, '')));
  console.log(`server: ${sourceMapPaths.length} modules, no development code`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lanebell-release-'));
try {
  checkAppBundle('ios', outputDirectory);
  checkAppBundle('android', outputDirectory);
  checkServerBuild();
} finally {
  rmSync(outputDirectory, { recursive: true });
}
