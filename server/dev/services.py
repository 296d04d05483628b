"""The stand-ins that development and tests pass to the application."""

from dayleaf.billing.models import EntitlementSource
from dayleaf.clock import Clock
from dayleaf.generation.settings import create_language_model
from dayleaf.integrations.identity_tokens import IdentityProviderName
from dayleaf.integrations.push import DevicePlatform
from dayleaf.narration.settings import create_speech_synthesizer
from dayleaf.services import Services
from dayleaf.settings import Settings
from dev.fake_identity import FakeAppleTokenClient, FakeIdentityVerifier
from dev.fake_store import FakeSubscriptionStore
from dev.mailbox import FakeMailer
from dev.push import FakePushSender


def create_dev_services(settings: Settings, clock: Clock) -> Services:
    return Services(
        clock=clock,
        mailer=FakeMailer(),
        identity_verifiers=dict.fromkeys(IdentityProviderName, FakeIdentityVerifier()),
        apple_tokens=FakeAppleTokenClient(),
        push_senders={platform: FakePushSender() for platform in DevicePlatform},
        subscription_stores=dict.fromkeys(EntitlementSource, FakeSubscriptionStore()),
        language_model=create_language_model(settings),
        speech=create_speech_synthesizer(settings),
    )
