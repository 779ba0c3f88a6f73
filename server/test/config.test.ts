import { expect, it } from 'vitest';
import { loadConfig } from '../src/config.ts';

const VALID_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/lanebell',
  TOKEN_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://lanebell.example/',
  MEDIA_DIRECTORY: 'media',
};

it.each(Object.keys(VALID_VARIABLES))('has no default for %s', (name) => {
  expect(() => loadConfig({ ...VALID_VARIABLES, [name]: '' })).toThrow(`${name}: Not set`);
});

it.each([
  ['TOKEN_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['ALLOWED_REGIONS', 'USA'],
])('names %s when its value is %j', (name, value) => {
  expect(() => loadConfig({ ...VALID_VARIABLES, [name]: value })).toThrow(`${name}: `);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(loadConfig(VALID_VARIABLES).publicUrl).toBe('https://lanebell.example');
});
