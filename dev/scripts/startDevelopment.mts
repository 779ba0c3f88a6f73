import { concurrently } from 'concurrently';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the port that `variableName` selects. Exits if it is not available. */
async function resolvePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error: Error) =>
    exitWithError(`Cannot use port ${port} (${error.message}). Set ${variableName} to a free port.`),
  );
  await once(server.close(), 'close');
  return port;
}

if (!existsSync('server/node_modules'))
  exitWithError("The server's packages are not installed. Run: npm ci --prefix server");

const apiPort = await resolvePort('PORT', 3000);
const metroPort = await resolvePort('RCT_METRO_PORT', 8081);
const previewPort = await resolvePort('PREVIEW_PORT', 5173);
const previewUrl = `http://localhost:${previewPort}`;

const { commands, result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    { name: 'metro', command: `react-native start --no-interactive --port ${metroPort}` },
    {
      name: 'preview',
      command: `vite --config dev/vite.config.mts --port ${previewPort} --strictPort --logLevel warn`,
      env: { SERVER_URL: `http://127.0.0.1:${apiPort}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'blue', 'green'] },
);

// The server prints the test logins last, once the database is migrated and seeded.
commands[0]?.stdout.subscribe((output) => {
  if (output.includes('Advisor '))
    console.log(`\nApp        ${previewUrl}\nSimulator  ${previewUrl}/simulator.html\n`);
});

// The process that failed has printed its own error.
await result.catch(() => (process.exitCode = 1));
