export type IdentityProviderName = "apple" | "google";

export interface IdentityCredential {
  identityToken: string;
  /** The token's `nonce` claim is the SHA-256 digest of this value. */
  nonce: string;
  /** Apple only: the server exchanges it for the token that account deletion revokes. */
  authorizationCode: string | null;
}

/** The platform's own sign-in. */
export interface IdentityProvider {
  name: IdentityProviderName;
  /** Shows the system's sign-in sheet. Resolves to null if the user closes it. */
  requestCredential(): Promise<IdentityCredential | null>;
}
