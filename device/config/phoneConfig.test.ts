import { resolveApiUrl } from './phoneConfig';

jest.mock('expo-constants', () => ({}));

it('prefers the configured address and drops its trailing slash', () => {
  expect(resolveApiUrl('https://api.example/', '192.168.1.20:8081')).toBe('https://api.example');
});

it("uses Metro's host in development", () => {
  expect(resolveApiUrl(undefined, '192.168.1.20:8081')).toBe('http://192.168.1.20:8000');
});

it('names the missing variable in a release bundle', () => {
  expect(() => resolveApiUrl(undefined, undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
