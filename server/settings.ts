import { z } from 'zod';

function defineInteger(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const DATABASE_URL_ERROR =
  'must be set to a URL like postgres://user:password@host:5432/khanak';

export const databaseSettingsSchema = z.object({
  // Not z.url(): a Unix socket's URL has no host.
  DATABASE_URL: z
    .string(DATABASE_URL_ERROR)
    .regex(/^postgres(ql)?:\/\//, DATABASE_URL_ERROR),
});

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const serverSettingsSchema = databaseSettingsSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: defineInteger(0, 65535).default(8080),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'must be an smtp:// or smtps:// URL',
      })
      .optional(),
    MAIL_FROM: z
      .string()
      .includes('@', 'must contain an email address')
      .default('Khanak <khanak@localhost>'),
    SMS_GATEWAY_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must be an http:// or https:// URL',
      })
      .optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .refine(
        (addresses) =>
          addresses.every((address) => proxyAddress.safeParse(address).success),
        'must be a comma-separated list of IP addresses or CIDR ranges'
      )
      .optional(),
    CODES_PER_ADDRESS_PER_HOUR: defineInteger(1, 1_000_000).optional(),
    LOG_LEVEL: z
      .enum(
        ['error', 'warn', 'info', 'debug'],
        'must be error, warn, info or debug'
      )
      .default('info'),
  })
  .refine((settings) => settings.SMTP_URL ?? settings.SMS_GATEWAY_URL, {
    error: 'SMTP_URL or SMS_GATEWAY_URL must be set, to send sign-in codes',
    when: () => true,
  });

/** Treats a blank variable as unset. The error names each invalid variable, never its value. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>
): Settings {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ])
    )
  );
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) =>
      [...path, message].join(' ')
    );
    throw new Error(['Invalid settings:', ...problems].join('\n  '));
  }
  return result.data;
}
