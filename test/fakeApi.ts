import { AxiosError, type AxiosAdapter } from 'axios';

export const FAKE_API_URL = 'http://api.test';

export interface RecordedRequest {
  /** The method and path, such as `GET /events`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: string | undefined;
}

type Responder = (request: RecordedRequest) => unknown;

const responders = new Map<string, Responder>();

/** Thrown by a responder to answer with an error status. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: { code: string; message: string },
  ) {
    super(body.message);
  }
}

const adapter: AxiosAdapter = async (config) => {
  const url = new URL(config.url ?? '', FAKE_API_URL);
  const request: RecordedRequest = {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization?.toString(),
  };
  fakeApi.requests.push(request);

  const responder = responders.get(request.route);
  if (!responder) {
    // The parts of a screen that a test does not arrange stay in their loading state.
    return new Promise(() => {});
  }
  const response = { config, headers: {}, statusText: '' };
  try {
    return { ...response, status: 200, data: await responder(request) };
  } catch (error) {
    if (error instanceof FakeHttpError) {
      const errorResponse = { ...response, status: error.status, data: error.body };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
    throw error;
  }
};

/** Answers the app's HTTP requests in Jest. A route is a method and an exact path. */
export const fakeApi = {
  adapter,
  requests: [] as RecordedRequest[],

  /** Answers `route` with `response`, or with its result if it is a function. */
  respond(route: string, response: Responder | object | null = null) {
    responders.set(
      route,
      typeof response === 'function' ? (response as Responder) : () => response,
    );
  },

  reject(route: string, status: number, code = 'error', message = 'The request failed.') {
    responders.set(route, () => {
      throw new FakeHttpError(status, { code, message });
    });
  },

  getRequests(route: string) {
    return fakeApi.requests.filter((request) => request.route === route);
  },

  reset() {
    responders.clear();
    fakeApi.requests = [];
    fakeApi.respond('GET /health', {});
  },
};

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
