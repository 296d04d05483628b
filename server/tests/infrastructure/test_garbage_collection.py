import gc

from sqlalchemy import inspect, select

from dayleaf.lessons.models import LessonContent


async def test_loaded_object_has_its_state_dictionary_already(context, create_content):
    """Creating it later can crash CPython 3.11; see `create_state_dictionary`."""
    await create_content()

    async with context.session_factory() as database:
        content = await database.scalar(select(LessonContent))
        referents = gc.get_referents(inspect(content))

    assert any(referent is vars(inspect(content)) for referent in referents)
