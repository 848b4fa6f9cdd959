// What each route answers each caller. It is not derived from the routes, so that it can disagree with them.
export const CALLERS = [
  'admin',
  'dispatcher',
  'key',
  /** The driver who has the task, and one who does not. */
  'driver',
  'colleague',
  /** A deactivated admin who has signed in again, and the token that they had before. */
  'deactivated',
  'oldToken',
  'nobody',
  /** They belong to another organisation, and send the first one's real ids. */
  'outsideAdmin',
  'outsideDriver',
] as const;

const everyone = (ok: number) => CALLERS.map(() => ok);
const people = (ok: number, withoutFirm = ok) => [
  ok,
  ok,
  403,
  ok,
  ok,
  withoutFirm,
  401,
  401,
  ok,
  ok,
];
const admins = (ok: number, outside = ok) => [
  ok,
  403,
  403,
  403,
  403,
  403,
  401,
  401,
  outside,
  403,
];
const office = (ok: number, outside = ok) => [
  ok,
  ok,
  ok,
  403,
  403,
  403,
  401,
  401,
  outside,
  403,
];
const drivers = (ok: number) => [403, 403, 403, ok, ok, 403, 401, 401, 403, ok];

export const ACCESS: Record<string, number[]> = {
  'GET /health': everyone(200),
  'GET /openapi.json': everyone(200),
  'GET /region': everyone(200),
  'GET /tiles/:key/:z/:x/:y': everyone(204),
  'GET /tracking/:token': everyone(200),
  'POST /auth/codes': everyone(202),
  'POST /auth/sessions': everyone(200),
  'POST /auth/sign-outs': everyone(204),

  'GET /me': people(200),
  'PATCH /me': people(200, 409),
  'PUT /me/password': people(200),
  'POST /invites/:id/accept': people(404),
  'POST /organisations': people(409, 201),
  'DELETE /auth/sessions/current': people(204),
  // The other organisation's admin is its last.
  'DELETE /me/membership': [200, 200, 403, 200, 200, 409, 401, 401, 409, 200],
  'DELETE /me': [204, 204, 403, 204, 204, 204, 401, 401, 409, 204],

  'PATCH /organisation': admins(200),
  'DELETE /organisation': admins(204, 422),
  'GET /exports/organisation': admins(200),
  'PATCH /members/:id': admins(200, 404),
  'PUT /members/:id/days/:date': office(200, 404),
  'DELETE /members/:id/days/:date': office(200, 404),
  'GET /invites': admins(200),
  'POST /invites': admins(201),
  'DELETE /invites/:id': admins(204, 404),
  'GET /api-keys': admins(200),
  'POST /api-keys': admins(201),
  'DELETE /api-keys/:id': admins(204, 404),
  'GET /webhooks': admins(200),
  'POST /webhooks': admins(201, 422),
  'PATCH /webhooks/:id': admins(200, 404),
  'DELETE /webhooks/:id': admins(204, 404),
  'POST /webhooks/:id/test': admins(200, 404),
  'GET /webhooks/:id/deliveries': admins(200, 404),
  'POST /webhooks/:id/deliveries/:deliveryId/resend': admins(200, 404),

  'GET /members': office(200),
  'GET /senders': office(200),
  'POST /tasks': office(201, 422),
  'PATCH /tasks/:id': office(200, 404),
  'PUT /tasks/:id/review': office(200, 404),
  'POST /tasks/:id/retry': office(201, 404),
  'POST /tasks/pairs': office(201),
  'GET /attention/left-active': office(200),
  'POST /moves': office(200, 404),
  'POST /tasks/:id/documents': office(201, 404),
  'DELETE /documents/:id': office(204, 404),
  'POST /tasks/:id/tracking-link': office(201, 404),
  'GET /tasks/:id/tracking-link': office(200, 404),
  'DELETE /tasks/:id/tracking-link': office(204, 404),
  'GET /tasks/:id/mails': office(200, 404),
  'GET /clients': office(200),
  'GET /client-suggestions': office(200),
  'POST /clients': office(201, 422),
  'POST /tasks/:id/client': office(200, 404),
  'GET /clients/:id': office(200, 404),
  'GET /clients/:id/visits': office(200, 404),
  'PATCH /clients/:id': office(200, 404),
  'POST /clients/:id/merge': office(200, 404),
  'DELETE /clients/:id': admins(204, 404),
  'POST /client-imports/preview': office(200),
  'POST /client-imports': office(200, 422),
  'GET /exports/clients': office(200),
  'POST /standing-orders': office(201, 422),
  'GET /standing-orders/:id': office(200, 404),
  'POST /standing-orders/:id/preview': office(200, 404),
  'PATCH /standing-orders/:id': office(200, 404),
  'POST /tasks/:id/repeat': office(201, 404),
  'POST /tasks/:id/from-now-on': office(200, 404),
  'GET /closed-days': office(200),
  'POST /closed-days/preview': office(200),
  'PUT /closed-days': office(200),
  'POST /geocode': office(200),
  'POST /geocode/verdict': office(200),
  'GET /pins': office(200),
  'POST /pins': office(200),
  'DELETE /pins/:key': office(204, 404),
  'POST /geocode/reverse': office(200),
  'POST /routes/optimise': office(200, 404),
  'POST /routes/prices': office(200, 404),
  'GET /tasks/:id/best-drivers': office(200, 404),
  'POST /plans': office(200, 422),
  'POST /plans/:id/remedy': office(200, 404),
  'POST /plans/:id/apply': office(200, 404),
  'POST /plans/:id/undo': office(200, 404),
  'GET /progress/:id': office(200),
  'POST /imports/preview': office(200),
  'POST /imports/preview-pasted': office(200),
  'POST /imports': office(200),
  'GET /imports': office(200),
  'POST /imports/:id/undo': office(200, 404),
  'GET /imports/template': office(200),
  'GET /analytics': office(200),
  'GET /analytics/tasks': office(200),
  'GET /exports/tasks': office(200),
  'GET /exports/visits': office(200),
  'GET /exports/analytics': office(200),
  'GET /exports/run-sheets': office(200, 404),
  'GET /exports/labels': office(200, 404),
  'GET /payments': office(200),
  'GET /tasks/:id/proof.pdf': office(200, 404),

  'POST /reloads': drivers(204),
  'PUT /shift': drivers(200),
  'POST /locations': drivers(204),
  'POST /van-loads': drivers(204),
  'GET /me/trail': drivers(200),
  'PUT /diagnostics': drivers(204),
  'DELETE /tasks/:id/proofs/:photoId': [
    403, 403, 403, 204, 404, 403, 401, 401, 403, 404,
  ],
  'POST /tasks/:id/proofs': [403, 403, 403, 201, 404, 403, 401, 401, 403, 404],

  'GET /changes': [200, 200, 200, 200, 200, 403, 401, 401, 200, 200],
  'POST /actions': [200, 200, 200, 200, 200, 403, 401, 401, 200, 200],
  'GET /tasks/:id': [200, 200, 200, 200, 404, 403, 401, 401, 404, 404],
  'GET /files/:storageKey': [200, 200, 200, 200, 404, 403, 401, 401, 404, 404],
};

/** What a shop's key gets when it names the firm's own records. Any other route that needs a token answers 403. */
export const SHOP_ACCESS: Record<string, number> = {
  // The call names a driver.
  'POST /tasks': 403,
  'POST /tasks/pairs': 201,
  'GET /tasks/:id': 404,
  'PATCH /tasks/:id': 404,
  // Each action is refused.
  'POST /actions': 200,
  'POST /tasks/:id/documents': 404,
  'DELETE /documents/:id': 404,
  'GET /files/:storageKey': 404,
  'GET /tasks/:id/proof.pdf': 404,
  'POST /tasks/:id/tracking-link': 404,
};

/** Their callers are not what they were afterwards, so each needs a scene of its own. */
export const CHANGES_THE_CALLER = [
  'POST /organisations',
  'DELETE /auth/sessions/current',
  'DELETE /me/membership',
  'DELETE /me',
  'DELETE /organisation',
];

export const usualStatus = (route: string) => Math.min(...ACCESS[route]);

/** The first caller whom the route serves best. */
export const usualCaller = (route: string) =>
  CALLERS[ACCESS[route].indexOf(usualStatus(route))];
