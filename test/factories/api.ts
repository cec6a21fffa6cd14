import { signAccessToken } from '@gym/server/features/auth/accessTokens';
import { dependencies, server } from '../testServer.ts';

/** Signed at the clock's current time, so it is valid however far a test has moved the clock. */
export function getAccessToken(user) {
  return signAccessToken(dependencies, user.id, user.authSessionId);
}

/** Resolves to `{ status, body }` for any status. `user` is null for an anonymous request. */
export async function sendRequest(user, method, url, body = undefined) {
  const headers = user ? { authorization: `Bearer ${await getAccessToken(user)}` } : {};
  const response = await server.inject({ method, url, headers, body });
  const isJson = response.headers['content-type']?.includes('json');
  return { status: response.statusCode, body: isJson ? response.json() : response.body };
}

/** Resolves to the response body, and rejects unless the request succeeds. */
export async function callApi(user, method, url, body = undefined) {
  const response = await sendRequest(user, method, url, body);
  if (response.status >= 400) {
    const cause = response.status === 500 ? dependencies.errorReporter.reports.at(-1)?.error : undefined;
    throw Object.assign(
      new Error(`${method} ${url} returned ${response.status}: ${response.body.message}`, { cause }),
      {
        status: response.status,
        code: response.body.code,
        details: response.body.details,
      },
    );
  }
  return response.body;
}
