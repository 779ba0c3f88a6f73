import { z } from 'zod';

const ConfigSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    TOKEN_SECRET: z.string().min(32),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    MEDIA_DIRECTORY: z.string(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
    JOB_CONCURRENCY: z.coerce.number().int().min(0).max(16).default(8),
    ALLOWED_REGIONS: z
      .string()
      .regex(/^[A-Z]{2}(,[A-Z]{2})*$/, 'Expected comma-separated ISO 3166 codes, such as US,CA')
      .default('US,CA'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    tokenSecret: variables.TOKEN_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    mediaDirectory: variables.MEDIA_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    metricsPort: variables.METRICS_PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    jobConcurrency: variables.JOB_CONCURRENCY,
    allowedRegions: variables.ALLOWED_REGIONS.split(','),
    logLevel: variables.LOG_LEVEL,
  }));

export type Config = z.infer<typeof ConfigSchema>;

/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

/** Validates environment variables against `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Not set' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigurationError(['Invalid environment variables:', ...problems].join('\n'));
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(ConfigSchema, environment);
}
