import { resolve } from 'node:path';
import { z } from 'zod';
import { ACCOUNT_SETTINGS } from './accounts/settings';
import { OperatorError } from './errors';
import { WEATHER_SETTINGS } from './weather/settings';

export type DatabaseKind = 'trial' | 'real';

export const DEFAULT_DATA_DIRS: Record<DatabaseKind, string> = { trial: '.data/trial', real: '.data/server' };

const webUrl = z.url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' });
const PORT_RULE = 'must be a whole number from 0 to 65535';

const environmentSchema = z
  .object({
    PORT: z.string().regex(/^\d+$/, PORT_RULE).transform(Number).pipe(z.number().max(65_535, PORT_RULE)).default(3000),
    HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or an IP address').default('127.0.0.1'),
    DATA_DIR: z.string().optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://; leave it unset for SQLite')
      .optional(),
    PUBLIC_URL: webUrl.transform((url) => url.replace(/\/+$/, '')).optional(),
    TILE_URL: z
      .string()
      .regex(/^https?:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/, {
        error: 'must look like https://tiles.example.com/{z}/{x}/{y}.png',
      })
      .optional(),
    TILE_ATTRIBUTION: z.string().optional(),
    SUPPORT_URL: webUrl.optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .pipe(
        z.array(
          z.union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
            'must list the proxies as addresses, CIDR ranges, "loopback" or "uniquelocal"',
          ),
        ),
      )
      .optional(),
    RATE_LIMIT_FACTOR: z.coerce.number('must be a number').positive('must be above 0').default(1),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
    ...ACCOUNT_SETTINGS,
    ...WEATHER_SETTINGS,
  })
  .refine((env) => env.TILE_URL === undefined || env.TILE_ATTRIBUTION !== undefined, {
    path: ['TILE_ATTRIBUTION'],
    message: "must hold the tile provider's credit when TILE_URL is set",
  });

/** The environment's settings under their own names, checked and with defaults filled in. */
export type Settings = z.output<typeof environmentSchema> & { DATA_DIR: string; trial: boolean };

export function readSettings(env: NodeJS.ProcessEnv, kind: DatabaseKind): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    // Values are not echoed: some hold passwords.
    const problems = result.error.issues.map(({ path, message }) => `Wrong setting ${String(path[0])}: ${message}.`);
    throw new OperatorError(problems.join('\n'));
  }
  return {
    ...result.data,
    DATA_DIR: resolve(result.data.DATA_DIR ?? DEFAULT_DATA_DIRS[kind]),
    trial: kind === 'trial',
  };
}
