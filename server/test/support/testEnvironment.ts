import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabase, dropDatabase, generateDatabaseUrl, prepareDatabase } from '../../dev/databases.ts';
import { DEV_TOKEN_SECRET } from '../../dev/logins.ts';

/** Creates a database and a media directory, and returns the variables that a server needs. */
export async function createTestEnvironment({ isMigrated = true } = {}) {
  const variables = {
    DATABASE_URL: generateDatabaseUrl('lanebell_test'),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'lanebell-media-')),
    TOKEN_SECRET: DEV_TOKEN_SECRET,
    PUBLIC_URL: 'https://lanebell.example',
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  };
  await (isMigrated ? prepareDatabase : createDatabase)(variables.DATABASE_URL);

  return {
    variables,
    dispose: async () => {
      await dropDatabase(variables.DATABASE_URL);
      await rm(variables.MEDIA_DIRECTORY, { recursive: true, force: true });
    },
  };
}
