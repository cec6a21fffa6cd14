import { authTokensSchema, type AuthTokens } from '@gym/contract/auth';
import type { KeyValueStorage } from '../ports/KeyValueStorage';

const TOKENS_KEY = 'auth.tokens';

/** The tokens in secure storage, read once and then served from memory. */
export interface TokenStore {
  getTokens(): Promise<AuthTokens | null>;
  setTokens(tokens: AuthTokens | null): Promise<void>;
}

export function createTokenStore(secureStorage: KeyValueStorage): TokenStore {
  let cachedTokens: Promise<AuthTokens | null> | undefined;

  async function readTokens(): Promise<AuthTokens | null> {
    const text = await secureStorage.getItem(TOKENS_KEY);
    return text === null ? null : authTokensSchema.parse(JSON.parse(text));
  }

  return {
    getTokens() {
      cachedTokens ??= readTokens();
      return cachedTokens;
    },

    setTokens(tokens) {
      cachedTokens = Promise.resolve(tokens);
      return tokens ? secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)) : secureStorage.removeItem(TOKENS_KEY);
    },
  };
}
