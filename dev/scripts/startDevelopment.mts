import { concurrently } from 'concurrently';

const API_PORT = process.env.PORT ?? '3000';
const PREVIEW_URL = 'http://localhost:5173';

const { commands, result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    {
      name: 'preview',
      command: 'vite --config dev/vite.config.mts --strictPort --logLevel warn',
      env: { SERVER_URL: `http://127.0.0.1:${API_PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'blue', 'green'] },
);

// The server prints its address, then the test logins, once the database is migrated and seeded.
commands[0]?.stdout.subscribe((output) => {
  if (output.includes('API '))
    console.log(`\nApp        ${PREVIEW_URL}\nSimulator  ${PREVIEW_URL}/simulator.html\n`);
});

// The process that failed has printed its own error.
await result.catch(() => (process.exitCode = 1));
