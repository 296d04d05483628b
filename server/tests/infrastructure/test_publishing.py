import asyncio
from uuid import uuid4

from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import LeagueChangedEvent


async def test_rollback_discards_the_event(context, published_events):
    discarded_id, committed_id = uuid4(), uuid4()

    async with context.session_factory() as database:
        await publish_event(database, [discarded_id], LeagueChangedEvent())
        await database.rollback()
        await publish_event(database, [committed_id], LeagueChangedEvent())
        await database.commit()

    assert (await asyncio.wait_for(published_events.get(), 5)).user_ids == [committed_id]


async def test_long_recipient_list_is_split_across_payloads(context, published_events):
    user_ids = [uuid4() for _ in range(400)]

    async with context.session_factory.begin() as database:
        await publish_event(database, user_ids, LeagueChangedEvent())

    envelopes = [await asyncio.wait_for(published_events.get(), 5) for _ in range(3)]
    assert [user_id for envelope in envelopes for user_id in envelope.user_ids] == user_ids
