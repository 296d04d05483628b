"""Stand-ins for Apple and Google, which accept the tokens of the app's fake provider."""

from datetime import datetime, timedelta

from dayleaf.integrations.identity_tokens import VerifiedIdentity


class FakeIdentityVerifier:
    """Treats the token as a proven e-mail address."""

    async def verify_token(
        self, identity_token: str, nonce: str, current_time: datetime
    ) -> VerifiedIdentity:
        return VerifiedIdentity(
            subject=identity_token,
            email=identity_token,
            is_email_proven=True,
            expires_at=current_time + timedelta(minutes=10),
        )


class FakeAppleTokenClient:
    async def exchange_code(self, authorization_code: str, current_time: datetime) -> str:
        return f"refresh-{authorization_code}"

    async def revoke_token(self, refresh_token: str, current_time: datetime) -> None:
        """There is nothing to revoke."""
