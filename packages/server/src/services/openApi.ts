// The OpenAPI document, made from the same definitions that validate requests.
/* eslint-disable words/untranslated -- The document is for programmers, and in English. */
import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {
  errorSchema,
  IDEMPOTENCY_HEADER,
  isWrite,
  SHOP_CALLS,
  type Access,
  type Endpoint,
} from '@vanward/shared';
import { z } from 'zod';

const WHO_MAY_CALL: Record<Access, string> = {
  public: 'Needs no token.',
  user: 'For anyone signed in.',
  member: 'For any member or API key.',
  driver: 'For drivers.',
  dispatcher: 'For dispatchers, admins and API keys.',
  admin: 'For admins.',
};

const writeHeaders = z.object({
  [IDEMPOTENCY_HEADER]: z.string().optional().meta({
    description:
      'Any unique text. For a day, the same request with the same key is made once and gets its first answer.',
  }),
});

const binary = z.string().meta({ format: 'binary' });
const content = (mediaType: string, schema: z.ZodType) => ({
  content: { [mediaType]: { schema } },
});

/** The generator takes a coerced number for optional, which no part of a path may be. */
const describePath = ({ shape }: z.ZodObject<Record<string, z.ZodType>>) =>
  z.object(
    Object.fromEntries(
      Object.entries(shape).map(([name, schema]) => [
        name,
        schema.meta({ param: { required: true } }),
      ])
    )
  );

function describeBody({ body, upload }: Endpoint) {
  if (!upload)
    return (
      body && {
        required: !body.safeParse(undefined).success,
        ...content('application/json', body),
      }
    );
  const form = z.object({
    file: binary,
    ...(body instanceof z.ZodObject && body.shape),
  });
  return { required: true, ...content('multipart/form-data', form) };
}

function describeAnswer({ response, produces, status }: Endpoint) {
  const answer = response
    ? content('application/json', response)
    : produces && content(produces, binary);
  return {
    [status ?? (answer ? 200 : 204)]: { description: 'Done', ...answer },
  };
}

function describeCallers(endpoint: Endpoint) {
  if (endpoint.formerDrivers)
    return 'For drivers, and members who have been one.';
  const callers = WHO_MAY_CALL[endpoint.access];
  return SHOP_CALLS.has(endpoint)
    ? `${callers} A shop's key may also call it, for its own tasks, and gets fewer fields.`
    : callers;
}

const describeEndpoint = (endpoint: Endpoint): RouteConfig => ({
  method: endpoint.method,
  path: endpoint.path.replaceAll(/:(\w+)/g, '{$1}'),
  summary: endpoint.summary,
  description: describeCallers(endpoint),
  security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
  request: {
    params: endpoint.params && describePath(endpoint.params),
    query: endpoint.query,
    headers: isWrite(endpoint) ? writeHeaders : undefined,
    body: describeBody(endpoint),
  },
  responses: {
    ...describeAnswer(endpoint),
    default: {
      description: 'Refused or failed',
      ...content('application/json', errorSchema),
    },
  },
});

export function describeApi(endpoints: Endpoint[]) {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...endpoints.map(endpoint => ({
      type: 'route' as const,
      route: describeEndpoint(endpoint),
    })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Vanward', version: '1' },
    servers: [{ url: '/api' }],
  });
}
