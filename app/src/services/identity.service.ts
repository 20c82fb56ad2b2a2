import type { CLIENT_PLATFORMS, ProviderOffer, ProviderProof } from '@giveaway/core';
import { Platform } from 'react-native';
import Config from 'react-native-config';

export const clientPlatform: (typeof CLIENT_PLATFORMS)[number] =
  Platform.OS === 'ios' ? 'ios' : 'android';

async function askApple(nonce: string): Promise<ProviderProof> {
  const { signInAsync, AppleAuthenticationScope: Scope } =
    await import('expo-apple-authentication');
  const answer = await signInAsync({ nonce, requestedScopes: [Scope.FULL_NAME, Scope.EMAIL] });
  return {
    provider: 'apple',
    idToken: answer.identityToken ?? '',
    code: answer.authorizationCode,
    name: answer.fullName?.givenName,
  };
}

async function askGoogle(
  { clientId, authorizationEndpoint, tokenEndpoint }: ProviderOffer,
  nonce: string,
): Promise<ProviderProof> {
  const { authorize } = await import('react-native-app-auth');
  const { idToken } = await authorize({
    clientId,
    serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
    redirectUrl: `${Config.APP_ID}:/oauth2redirect`,
    scopes: ['openid', 'email', 'profile'],
    additionalParameters: { nonce },
  });
  return { provider: 'google', idToken };
}

/** Rejects when the person backs out. */
export function askProvider(offer: ProviderOffer, nonce: string): Promise<ProviderProof | null> {
  return offer.provider === 'apple' ? askApple(nonce) : askGoogle(offer, nonce);
}

/** Only browsers leave the app to sign in. */
export function takeReturnedProof(): ProviderProof | null {
  return null;
}
