import type { TestDevice } from './create-test-device';

export function buildErrorResponse(status: number, code: string, headers = {}) {
  return { status, data: { code, message: code, dataDeletedRevision: null }, headers };
}

/** Scripts an account that returns these records on a pull and stores pushed ones as they are. */
export function scriptSyncServer(
  { server, services }: TestDevice,
  { profile, days = [] }: { profile?: object; days?: object[] } = {},
) {
  const revision = 1;
  const addRevision = (record: object) => ({ ...record, revision });

  server.setHandler('GET /sync', () => ({
    data: {
      since: revision,
      hasMore: false,
      serverTime: services.clock.getNow().toISOString(),
      profile: profile ? addRevision(profile) : null,
      days: days.map(addRevision),
      recaps: [],
    },
  }));
  server.setHandler('POST /sync', ({ body }) => ({
    data: {
      since: revision,
      profile: body.profile && addRevision(body.profile),
      days: body.days.map(addRevision),
      recaps: body.recaps.map(addRevision),
      rejected: [],
    },
  }));
}

export function listRoutes({ server }: TestDevice): string[] {
  return server.requests.map(({ method, url }) => `${method} ${url}`);
}
