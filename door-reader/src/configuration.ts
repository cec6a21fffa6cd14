import { z } from 'zod';

function isEncryptedOrLoopback(url: string): boolean {
  return /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/.test(url);
}

export const configurationSchema = z.object({
  API_URL: z
    .url('Expected the address of the server, such as https://api.example.com')
    .refine(isEncryptedOrLoopback, 'Expected https, because a forged reply would open the door')
    .transform((url) => url.replace(/\/+$/, '')),
  READER_KEY: z
    .string('Expected the key that add-reader printed')
    .regex(/^[0-9a-f]{64}$/, 'Expected 64 hexadecimal characters'),
  // GPIO 0 to 8 are pulled high at boot, which would unlock the door.
  RELAY_GPIO: z.coerce.number().int().min(9).max(27).default(17),
  RELAY_PULSE_MS: z.coerce.number().int().min(100).max(30_000).default(3000),
});
