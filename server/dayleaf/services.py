"""Everything outside the process and its database, injected by the entry point."""

from collections.abc import Mapping
from dataclasses import dataclass

from dayleaf.auth.providers import (
    create_apple_token_client,
    create_identity_verifiers,
    create_mailer,
)
from dayleaf.billing.models import EntitlementSource
from dayleaf.billing.stores import create_subscription_stores
from dayleaf.clock import Clock, SystemClock
from dayleaf.generation.settings import create_language_model
from dayleaf.integrations.apple_tokens import AppleTokenClient
from dayleaf.integrations.identity_tokens import IdentityProviderName, IdentityVerifier
from dayleaf.integrations.language_model import LanguageModel
from dayleaf.integrations.mailer import Mailer
from dayleaf.integrations.push import DevicePlatform, PushSender
from dayleaf.integrations.speech import SpeechSynthesizer
from dayleaf.integrations.subscription_store import SubscriptionStore
from dayleaf.narration.settings import create_speech_synthesizer
from dayleaf.notifications.senders import create_push_senders
from dayleaf.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Services:
    clock: Clock
    mailer: Mailer
    identity_verifiers: Mapping[IdentityProviderName, IdentityVerifier]
    apple_tokens: AppleTokenClient | None
    push_senders: Mapping[DevicePlatform, PushSender]
    subscription_stores: Mapping[EntitlementSource, SubscriptionStore]
    language_model: LanguageModel | None
    speech: SpeechSynthesizer

    @property
    def can_generate(self) -> bool:
        return self.language_model is not None


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        mailer=create_mailer(settings),
        identity_verifiers=create_identity_verifiers(settings),
        apple_tokens=create_apple_token_client(settings),
        push_senders=create_push_senders(settings),
        subscription_stores=create_subscription_stores(settings, settings.public_url),
        language_model=create_language_model(settings),
        speech=create_speech_synthesizer(settings),
    )
