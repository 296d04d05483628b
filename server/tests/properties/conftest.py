"""Tokens and proofs go to the production verifiers, because the fakes accept anything."""

from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from dayleaf.integrations.app_store import AppStore
from dayleaf.integrations.identity_tokens import create_apple_verifier, create_google_verifier
from dayleaf.lessons.models import QuizQuestion
from dayleaf.rate_limits.models import RateLimitCounter
from tests.mocks.app_store import BUNDLE_ID, AppStoreSigner
from tests.mocks.http_server import serve_on_loopback
from tests.mocks.identity_provider import BUNDLE_ID as APPLE_AUDIENCE
from tests.mocks.identity_provider import GOOGLE_CLIENT_ID, MockIdentityProvider
from tests.mocks.play_store import serve_mock_play
from tests.properties.learners import Learner, build_examples


@pytest.fixture
def settings(model_settings):
    return model_settings


@pytest.fixture
async def services(services):
    async with serve_on_loopback(MockIdentityProvider().app) as url, serve_mock_play() as play:
        yield replace(
            services,
            identity_verifiers={
                "apple": create_apple_verifier(APPLE_AUDIENCE, f"{url}/keys"),
                "google": create_google_verifier([GOOGLE_CLIENT_ID], f"{url}/keys"),
            },
            subscription_stores={
                "ios": AppStore(BUNDLE_ID, AppStoreSigner().root_certificate),
                "android": play.store,
            },
        )


@pytest.fixture
def create_learner(create_account, create_lesson, complete_lesson, database, clock):
    """The learner missed every question of yesterday's lesson, so a review is due."""

    async def _create_learner(content=None, **columns):
        account = await create_account(is_premium=True, **columns)
        yesterday = clock.get_current_time() - timedelta(days=1)
        lesson = await create_lesson(
            account, content=content, created_at=yesterday, local_date=yesterday.date()
        )
        await complete_lesson(
            account, lesson, answers=[1, 1, 1, 1], completed_at=yesterday.isoformat()
        )
        question_id = await database.scalar(
            select(QuizQuestion.id).where(QuizQuestion.lesson_id == lesson.id)
        )
        return Learner(
            account, build_examples(account, lesson, question_id, clock.get_current_time())
        )

    return _create_learner


@pytest.fixture
def send_request(client, database):
    """Send past the rate limits, which would otherwise hide the routes from later requests."""

    async def _send_request(request):
        response = await client.send(request)
        if response.status_code == 429:
            await database.execute(delete(RateLimitCounter))
            return await client.send(request)
        return response

    return _send_request


@pytest.fixture
def call_operation(client, send_request):
    """Send valid values, apart from `overrides`."""

    async def _call_operation(operation, learner, **overrides):
        values = learner.build_valid_values(operation) | overrides
        return await send_request(operation.build_request(client, values, learner.account.headers))

    return _call_operation


@pytest.fixture
def iterate_operations(client, create_learner):
    """Pair each operation with a learner, who is replaced after a sign-out or a deletion."""

    async def _iterate_operations(operations):
        learner = await create_learner()
        for operation in operations:
            if (await client.get("/v1/me", headers=learner.account.headers)).status_code == 401:
                learner = await create_learner()
            yield operation, learner

    return _iterate_operations
