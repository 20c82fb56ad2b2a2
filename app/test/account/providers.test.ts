import { signInAsync } from 'expo-apple-authentication';
import { authorize } from 'react-native-app-auth';
import { askProvider } from '../../src/services/identity.service';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: {},
}));

function failWith(provider, code, message) {
  const error = Object.assign(new Error(message), { code });
  (provider === 'apple' ? signInAsync : authorize).mockRejectedValueOnce(error);
  return askProvider({ provider }, 'nonce');
}

test.each([
  ['apple', 'ERR_REQUEST_CANCELED', 'The user canceled the authorization attempt'],
  ['google', 'authentication_error', 'User cancelled flow'],
  ['google', 'authentication_failed', '(org.openid.appauth.general error -3.)'],
  ['google', 'authentication_failed', '(org.openid.appauth.general-Fehler -3.)'],
  ['google', 'access_denied', ''],
])('backing out of %s is no error: %s %s', async (...failure) => {
  await expect(failWith(...failure)).resolves.toBeNull();
});

test.each([
  ['apple', 'ERR_REQUEST_FAILED', 'The authorization attempt failed'],
  ['google', 'authentication_error', 'Network error'],
  ['google', 'authentication_failed', '(org.openid.appauth.general error -13.)'],
])('a fault at %s stays an error: %s %s', async (provider, code, message) => {
  await expect(failWith(provider, code, message)).rejects.toThrow(message);
});
