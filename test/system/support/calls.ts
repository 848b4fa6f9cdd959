// Every route by its name, such as "GET /tasks/:id", and a way to call any of them.
import type { Endpoint } from '@vanward/shared';
import { apiRoutes } from '../../../packages/server/src/http';
import { withOpenApi } from '../../../packages/server/src/http/openApi';

export const ENDPOINTS: Record<string, Endpoint> = Object.fromEntries(
  withOpenApi(apiRoutes).map(({ endpoint }) => [
    `${endpoint.method.toUpperCase()} ${endpoint.path}`,
    endpoint,
  ])
);

export interface Call {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: { name: unknown; bytes: unknown };
}

const asText = (value: unknown) =>
  Buffer.from(
    typeof value === 'string' ? value : (JSON.stringify(value) ?? '')
  ).toString();

/** A list becomes a repeated field. */
const fieldsOf = (values: unknown) =>
  Object.entries(typeof values === 'object' ? (values ?? {}) : {}).flatMap(
    ([name, value]) =>
      [value === undefined ? [] : value]
        .flat()
        .map(item => [name, asText(item)])
  );

function encodeBody({ body, file }: Call) {
  if (!file)
    return body === undefined
      ? body
      : new Blob([JSON.stringify(body)], { type: 'application/json' });
  const form = new FormData();
  for (const [name, value] of fieldsOf(body)) form.append(name, value);
  form.append(
    'file',
    new Blob([Buffer.isBuffer(file.bytes) ? file.bytes : asText(file.bytes)]),
    asText(file.name)
  );
  return form;
}

export async function send(
  url: string,
  route: string,
  token: string | undefined,
  call: Call = {}
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replaceAll(/:(\w+)/g, (_, name) =>
    encodeURIComponent(asText(call.params?.[name]))
  );
  const response = await fetch(
    `${url}/api${path}?${new URLSearchParams(fieldsOf(call.query))}`,
    {
      method,
      redirect: 'manual',
      headers: token ? { authorization: `Bearer ${token}` } : {},
      body: encodeBody(call),
    }
  );
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  const text = bytes.toString();
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    text,
    body: isJson ? JSON.parse(text) : undefined,
  };
}
