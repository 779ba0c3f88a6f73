import argon2 from '@node-rs/argon2';

/** The password of every account that development and tests create. */
export const DEV_PASSWORD = 'lanebell-dev';
export const DEV_PASSWORD_HASH = await argon2.hash(DEV_PASSWORD);

/** Fixed, so that a development sign-in survives a server restart. */
export const DEV_TOKEN_SECRET = 'lanebell-development-token-secret';
