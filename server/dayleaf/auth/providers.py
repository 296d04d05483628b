"""Builds the production mailer and identity clients from the settings."""

from dayleaf.auth.settings import IdentitySettings, MailSettings
from dayleaf.integrations.apple_tokens import (
    AppleCredentials,
    AppleTokenClient,
    HttpAppleTokenClient,
)
from dayleaf.integrations.identity_tokens import (
    IdentityProviderName,
    IdentityVerifier,
    create_apple_verifier,
    create_google_verifier,
)
from dayleaf.integrations.mailer import Mailer, SmtpMailer, SmtpOptions


def create_mailer(settings: MailSettings) -> Mailer:
    return SmtpMailer(
        SmtpOptions(
            host=settings.smtp_host,
            port=settings.smtp_port,
            sender=settings.mail_sender,
            security=settings.smtp_security,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else "",
        )
    )


def create_identity_verifiers(
    settings: IdentitySettings,
) -> dict[IdentityProviderName, IdentityVerifier]:
    verifiers = {}
    # Without the key, deleting an account could not revoke its Apple token.
    if settings.apple_bundle_id and settings.apple_sign_in_key_file:
        verifiers[IdentityProviderName.APPLE] = create_apple_verifier(settings.apple_bundle_id)
    if settings.google_client_ids:
        verifiers[IdentityProviderName.GOOGLE] = create_google_verifier(settings.google_client_ids)
    return verifiers


def create_apple_token_client(settings: IdentitySettings) -> AppleTokenClient | None:
    bundle_id, team_id = settings.apple_bundle_id, settings.apple_team_id
    key_id, key_file = settings.apple_sign_in_key_id, settings.apple_sign_in_key_file
    if not (bundle_id and team_id and key_id and key_file):
        return None
    return HttpAppleTokenClient(AppleCredentials(bundle_id, team_id, key_id, key_file.read_text()))
