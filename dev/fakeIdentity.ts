import type { IdentityVerifier } from '@gym/server/ports/IdentityVerifier';

/** The fictional people whom the sign-in picker offers. The key is the identity's subject. */
export const demoPersonas = {
  new: { firstName: 'Nora', lastName: 'Blanco', description: 'New: has never signed in' },
  unlimited: { firstName: 'Dani', lastName: 'Kovac', description: 'Unlimited membership' },
  credits: { firstName: 'Marta', lastName: 'Vidal', description: 'Gym floor membership and class credits' },
  expired: { firstName: 'Pau', lastName: 'Ferrer', description: 'Expired membership, no credits' },
  trainer: { firstName: 'Ana', lastName: 'Ruiz', description: 'Trainer' },
  staff: { firstName: 'Carla', lastName: 'Mendes', description: 'Front desk staff' },
  owner: { firstName: 'Jordi', lastName: 'Serra', description: 'Owner' },
};

export type DemoPersona = keyof typeof demoPersonas;

export function createFakeIdentityToken(subject: string, nonce: string): string {
  return `fake:${subject}:${nonce}`;
}

export const fakeIdentityVerifier: IdentityVerifier = {
  async verifyIdentityToken(identityToken) {
    const [prefix, subject, nonce] = identityToken.split(':');
    return prefix === 'fake' && subject && nonce ? { subject, nonce, email: `${subject}@example.com` } : null;
  },
};
