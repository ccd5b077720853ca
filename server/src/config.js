import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const UK_TIME_ZONE = 'Europe/London';

const httpUrl = z.url({ protocol: /^https?$/, error: 'expected an http(s) URL' });

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'expected a URL such as postgres://user:password@localhost:5432/spinney' })
    .regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  MEDIA_DIRECTORY: z.string().default('media'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  TRUST_PROXY: z.coerce.number({ error: 'expected the number of proxies' }).int().min(0).default(0),
  CORS_ORIGIN: z.string().optional(),
  GALLERY_API_URL: httpUrl.optional(),
  GALLERY_ACCESS_TOKEN: z.string().optional(),
  NEWS_FEED_A_URL: httpUrl.optional(),
  NEWS_FEED_B_URL: httpUrl.optional()
});

/**
 * Validates environment variables and returns the server's configuration. An empty variable counts as unset.
 */
export function parseConfig(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = environmentSchema.safeParse(variables);

  if (error) {
    // Values are left out of the message because a URL can contain a password.
    throw new Error(error.issues.map(issue => `Invalid ${issue.path[0]}: ${issue.message}`).join('\n'));
  }

  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    mediaDirectory: path.resolve(SERVER_DIRECTORY, data.MEDIA_DIRECTORY),
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: data.TRUST_PROXY,
    corsOrigins: data.CORS_ORIGIN?.split(',').map(origin => origin.trim()) ?? [],
    galleryApiUrl: data.GALLERY_API_URL ?? null,
    galleryAccessToken: data.GALLERY_ACCESS_TOKEN ?? null,
    newsFeedUrls: { a: data.NEWS_FEED_A_URL ?? null, b: data.NEWS_FEED_B_URL ?? null }
  };
}

/**
 * Returns process.env after adding the variables of server/.env that it lacks.
 */
export function loadEnvironment() {
  dotenv.config({ path: path.join(SERVER_DIRECTORY, '.env'), quiet: true });

  return process.env;
}

export function loadConfig() {
  return parseConfig(loadEnvironment());
}
