// The API's description of itself.
import { systemApi } from '@vanward/shared';
import { serve, type ApiRoute } from '../middleware/serve';
import { describeApi } from '../services/openApi';

/** The given routes, and one more that describes them all. */
export function withOpenApi(routes: ApiRoute[]) {
  const endpoints = [...routes.map(route => route.endpoint), systemApi.openApi];
  let document: ReturnType<typeof describeApi> | undefined;
  return [
    ...routes,
    serve(systemApi.openApi, () => ({
      ...(document ??= describeApi(endpoints)),
    })),
  ];
}
