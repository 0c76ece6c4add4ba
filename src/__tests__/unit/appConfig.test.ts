function loadApiBaseUrl(environment: { NODE_ENV: string; API_BASE_URL?: string }) {
  jest.replaceProperty(process, 'env', environment as typeof process.env);
  jest.resetModules();
  return jest.requireActual('../../../app.config').default.extra.apiBaseUrl;
}

// Babel reads the environment while it transforms a file, so the transform runs first.
beforeAll(() => void jest.requireActual('../../../app.config'));

afterEach(() => jest.restoreAllMocks());

it('defaults to localhost in a development build', () => {
  expect(loadApiBaseUrl({ NODE_ENV: 'development' })).toBe('http://localhost:8000');
});

it('removes a trailing slash', () => {
  const environment = { NODE_ENV: 'production', API_BASE_URL: 'https://api.test/' };

  expect(loadApiBaseUrl(environment)).toBe('https://api.test');
});

it.each([undefined, '', 'http://api.test'])('refuses a release with API_BASE_URL=%j', (url) => {
  expect(() => loadApiBaseUrl({ NODE_ENV: 'production', API_BASE_URL: url })).toThrow('https://');
});
