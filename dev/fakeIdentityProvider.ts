import { randomUUID } from "expo-crypto";
import type {
  IdentityCredential,
  IdentityProvider,
  IdentityProviderName,
} from "@/services/identity-provider";

/** Its token is the e-mail address itself, which only the dev server's verifier accepts. */
export class FakeIdentityProvider implements IdentityProvider {
  outcome: "success" | "cancellation" | "failure" = "success";
  email: string;

  constructor(readonly name: IdentityProviderName) {
    this.email = `${name}-user@example.com`;
  }

  async requestCredential(): Promise<IdentityCredential | null> {
    if (this.outcome === "failure")
      throw new Error(`${this.name} sign-in failed on command`);
    if (this.outcome === "cancellation") return null;
    return {
      identityToken: this.email,
      nonce: randomUUID(),
      authorizationCode: this.name === "apple" ? "fake-authorization-code" : null,
    };
  }
}
