import { server } from '../../testServer.ts';

function createFileForm(content) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'upload');
  return form;
}

/** `route` is a key of `routeExamples`. Resolves to `{ status, body }` for any status. */
export async function sendRouteRequest(route, caller, { params, query, body, file, headers }) {
  const [method, urlPattern] = route.split(' ');
  const response = await server.inject({
    method,
    url: urlPattern.replaceAll(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name])),
    query,
    headers: { ...(caller.accessToken && { authorization: `Bearer ${caller.accessToken}` }), ...headers },
    body: file ? createFileForm(file) : body,
  });
  const isJson = response.body !== '' && response.headers['content-type']?.includes('json');
  return { status: response.statusCode, body: isJson ? response.json() : {} };
}
