import { z } from 'zod';

const QUOTA_RULE = 'must be a whole number from 1 to 999999999';

/** Settings for the weather and marine feeds. */
export const WEATHER_SETTINGS = {
  DATA_GO_KR_KEY: z
    .string()
    .regex(/^[^%\s]+$/, 'must be the portal\'s "Decoding" key, which has no % or space in it')
    .optional(),
  DATA_GO_KR_URL: z
    .url({ protocol: /^https?$/, error: "must be the gateway's http:// or https:// address" })
    .transform((url) => url.replace(/\/+$/, ''))
    .default('https://apis.data.go.kr'),
  DATA_GO_KR_DAILY_QUOTA: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, QUOTA_RULE)
    .transform(Number)
    .default(10_000),
};
