import { z } from 'zod';

const secretSchema = z.string().min(32);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  HASH_SECRET: secretSchema,
  ADMIN_SESSION_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  APPLE_CLIENT_ID: z.string().min(1),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/, 'Expected a number from 0 to 9').transform(Number),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** The settings that request handlers read. */
export interface AppConfig {
  hashSecret: string;
  adminSessionSecret: string;
  appleClientId: string;
  trustedProxyCount: number;
}

interface Config extends AppConfig {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  logLevel: string;
}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    hashSecret: variables.HASH_SECRET,
    adminSessionSecret: variables.ADMIN_SESSION_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    appleClientId: variables.APPLE_CLIENT_ID,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}

/** For operator commands, which need the database and no secrets. */
export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
