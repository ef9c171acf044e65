import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const integerSchema = z.string().regex(/^\d+$/, 'expected an integer').transform(Number);
const secretSchema = z.string().min(MIN_SECRET_LENGTH);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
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
  GOOGLE_KEY_SET_URL: httpUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
  OPEN_METEO_API_KEY: z.string().min(1),
  OPEN_METEO_URL: httpUrlSchema.default('https://customer-api.open-meteo.com/v1/forecast'),
  USGS_URL: httpUrlSchema.default(
    'https://earthquake.usgs.gov/ws/building-codes/asce7-22/calculate',
  ),
  OPENAI_API_KEY: z.string().optional(),
  OPENAI_URL: httpUrlSchema.default('https://api.openai.com/v1'),
  OPENAI_TRANSCRIPTION_MODEL: z.string().min(1).default('gpt-transcribe'),
  OPENAI_EXTRACTION_MODEL: z.string().min(1).default('gpt-6-luna'),
  TRUSTED_PROXY_COUNT: integerSchema.default(0),
  SIGN_IN_LIMIT_PER_MINUTE: integerSchema.pipe(z.number().min(1)).default(30),
  PURCHASE_LIMIT_PER_MINUTE: integerSchema.pipe(z.number().min(1)).default(10),
  PROVIDER_LIMIT_PER_MINUTE: integerSchema.pipe(z.number().min(1)).default(30),
  // The app searches while the user types, and a crew can share one IP address.
  PLACE_LIMIT_PER_MINUTE: integerSchema.pipe(z.number().min(1)).default(240),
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
  openMeteoApiKey: string;
  openMeteoUrl: string;
  usgsUrl: string;
  /** Null if the variable is unset or empty. */
  openAiApiKey: string | null;
  openAiUrl: string;
  openAiTranscriptionModel: string;
  openAiExtractionModel: string;
  trustedProxyCount: number;
  signInLimitPerMinute: number;
  purchaseLimitPerMinute: number;
  providerLimitPerMinute: number;
  placeLimitPerMinute: number;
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
    openMeteoApiKey: result.data.OPEN_METEO_API_KEY,
    openMeteoUrl: result.data.OPEN_METEO_URL,
    usgsUrl: result.data.USGS_URL,
    openAiApiKey: result.data.OPENAI_API_KEY || null,
    openAiUrl: result.data.OPENAI_URL,
    openAiTranscriptionModel: result.data.OPENAI_TRANSCRIPTION_MODEL,
    openAiExtractionModel: result.data.OPENAI_EXTRACTION_MODEL,
    trustedProxyCount: result.data.TRUSTED_PROXY_COUNT,
    signInLimitPerMinute: result.data.SIGN_IN_LIMIT_PER_MINUTE,
    purchaseLimitPerMinute: result.data.PURCHASE_LIMIT_PER_MINUTE,
    providerLimitPerMinute: result.data.PROVIDER_LIMIT_PER_MINUTE,
    placeLimitPerMinute: result.data.PLACE_LIMIT_PER_MINUTE,
  };
}
