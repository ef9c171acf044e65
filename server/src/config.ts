import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const integerSchema = z.string().regex(/^\d+$/, 'expected an integer').transform(Number);
const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const listSchema = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()))
  .pipe(z.array(z.string().min(1)));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  HOST: z.string().min(1).default('0.0.0.0'),
  PORT: integerSchema.pipe(z.number().max(65535)).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SESSION_SECRET: secretSchema,
  GOOGLE_ID_HMAC_SECRET: secretSchema,
  GOOGLE_CLIENT_IDS: listSchema,
  GOOGLE_KEY_SET_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://www.googleapis.com/oauth2/v3/certs'),
  TRUSTED_PROXY_COUNT: integerSchema.default(0),
  SIGN_IN_LIMIT_PER_MINUTE: integerSchema.pipe(z.number().min(1)).default(30),
  PURCHASE_LIMIT_PER_MINUTE: integerSchema.pipe(z.number().min(1)).default(10),
});

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: string;
  sessionSecret: string;
  googleIdHmacSecret: string;
  googleClientIds: string[];
  googleKeySetUrl: string;
  trustedProxyCount: number;
  signInLimitPerMinute: number;
  purchaseLimitPerMinute: number;
}

/** Throws an error that names each invalid variable but not its value, which may be a secret. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return {
    databaseUrl: result.data.DATABASE_URL,
    host: result.data.HOST,
    port: result.data.PORT,
    logLevel: result.data.LOG_LEVEL,
    sessionSecret: result.data.SESSION_SECRET,
    googleIdHmacSecret: result.data.GOOGLE_ID_HMAC_SECRET,
    googleClientIds: result.data.GOOGLE_CLIENT_IDS,
    googleKeySetUrl: result.data.GOOGLE_KEY_SET_URL,
    trustedProxyCount: result.data.TRUSTED_PROXY_COUNT,
    signInLimitPerMinute: result.data.SIGN_IN_LIMIT_PER_MINUTE,
    purchaseLimitPerMinute: result.data.PURCHASE_LIMIT_PER_MINUTE,
  };
}
