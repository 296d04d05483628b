"""Without `create_state_dictionary`, this script ends CPython 3.11 with a segmentation fault.

A DELETE reads `state.mapper` of every object in the session. That first read creates the state's
`__dict__`, and the script makes this allocation start the collection that frees the object.
"""

import gc

from sqlalchemy import create_engine, delete, insert, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from dayleaf.database import Base

ROW_COUNT = 500


class Item(Base):
    __tablename__ = "items"

    id: Mapped[int] = mapped_column(primary_key=True)


def delete_with_unreachable_objects(session, allocation_count):
    """Run a DELETE in which the loaded objects are collected after `allocation_count`."""
    gc.collect()
    gc.disable()
    cycle = list(session.scalars(select(Item)))
    cycle.append(cycle)
    del cycle
    gc.set_threshold(gc.get_count()[0] + allocation_count)
    gc.enable()
    session.execute(delete(Item).where(Item.id < 0))


engine = create_engine("sqlite://")
Item.__table__.create(engine)
with Session(engine) as session:
    session.execute(insert(Item), [{"id": number} for number in range(ROW_COUNT)])
    # A DELETE with live objects gives `mapper` the last free key that the states share.
    live_items = session.scalars(select(Item)).all()
    session.execute(delete(Item).where(Item.id < 0))
    session.commit()
for allocation_count in range(ROW_COUNT, ROW_COUNT + 4):
    with Session(engine) as session:
        delete_with_unreachable_objects(session, allocation_count)
