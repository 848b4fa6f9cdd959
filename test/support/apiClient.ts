// Supertest calls below /api, with a bearer token.
import supertest from 'supertest';

export function apiClient(url: string, token?: string) {
  const call =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') =>
    (path: string, body?: object) => {
      const request = supertest(url)[method](`/api${path}`);
      if (token) request.auth(token, { type: 'bearer' });
      return body ? request.send(body) : request;
    };
  return {
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}
