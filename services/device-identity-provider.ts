import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import { requestGoogleIdentityToken } from "@/modules/google-identity";
import type { IdentityCredential, IdentityProvider } from "@/services/identity-provider";

async function createNonce(): Promise<{ nonce: string; nonceDigest: string }> {
  const nonce = randomUUID();
  const nonceDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  return { nonce, nonceDigest };
}

function isAppleCancellation(error: unknown): boolean {
  return (
    error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED"
  );
}

async function requestAppleCredential(): Promise<IdentityCredential | null> {
  const { nonce, nonceDigest } = await createNonce();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: nonceDigest,
    });
    return identityToken ? { identityToken, nonce, authorizationCode } : null;
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

async function requestGoogleCredential(
  clientId: string,
): Promise<IdentityCredential | null> {
  const { nonce, nonceDigest } = await createNonce();
  const identityToken = await requestGoogleIdentityToken(clientId, nonceDigest);
  return identityToken ? { identityToken, nonce, authorizationCode: null } : null;
}

/** Returns Apple on iOS, and on Android Google if the build has a `googleWebClientId`. */
export function createDeviceIdentityProvider(
  googleWebClientId: string | undefined,
): IdentityProvider | null {
  if (Platform.OS === "ios") {
    return { name: "apple", requestCredential: requestAppleCredential };
  }
  if (!googleWebClientId) return null;
  return {
    name: "google",
    requestCredential: () => requestGoogleCredential(googleWebClientId),
  };
}
