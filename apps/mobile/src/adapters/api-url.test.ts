import { afterEach, expect, test, vi } from 'vitest';
import { getApiUrl } from './api-url';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

afterEach(() => vi.unstubAllEnvs());

function configureBuild({ apiUrl, isDebug = false }) {
  vi.stubEnv('EXPO_PUBLIC_API_URL', apiUrl);
  vi.stubGlobal('__DEV__', isDebug);
}

test('a trailing slash is removed', () => {
  configureBuild({ apiUrl: 'https://muster.example.org/' });

  expect(getApiUrl()).toBe('https://muster.example.org');
});

test.for([undefined, 'muster.example.org', 'http://muster.example.org'])(
  'a release build refuses %s',
  (apiUrl) => {
    configureBuild({ apiUrl });

    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a debug build accepts plain HTTP', () => {
  configureBuild({ apiUrl: 'http://muster.test:4000', isDebug: true });

  expect(getApiUrl()).toBe('http://muster.test:4000');
});
