import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { ConfigurationError } from './configurationError.ts';

const requiredText = z.string({ error: 'is required' }).min(1, 'is required');

function isPrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

const configurationSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  AUTH_SECRET: requiredText.min(32, 'must have at least 32 characters; generate one with `openssl rand -hex 32`'),
  MEDIA_DIRECTORY: requiredText,
  APPLE_BUNDLE_ID: requiredText,
  APPLE_TEAM_ID: requiredText,
  APPLE_KEY_ID: requiredText,
  APPLE_PRIVATE_KEY: requiredText.refine(isPrivateKey, 'must be the PEM text of the .p8 key'),
  GOOGLE_WEB_CLIENT_ID: requiredText,
  STRIPE_SECRET_KEY: requiredText,
  STRIPE_WEBHOOK_SECRET: requiredText,
  SMTP_URL: requiredText.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.email('must be an e-mail address'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  RAYGUN_API_KEY: z.string().optional(),
});

export type Configuration = z.infer<typeof configurationSchema>;

export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const result = configurationSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
    throw new ConfigurationError(['Invalid configuration (see docs/deployment.md):', ...problems].join('\n'));
  }
  return result.data;
}
