"""Runs the migrations against ALECRIM_DATABASE_URL, or the sqlalchemy.url option if it is set."""

import os
from typing import Literal

from alembic import context
from sqlalchemy import Connection, TypeDecorator, create_engine, event

import alecrim.main  # noqa: F401  (imports every model)
from alecrim.columns import Base


def render_column_type(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Write a TypeDecorator as its storage type, so that migrations import no application code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


def begin_transaction(connection: Connection) -> None:
    connection.exec_driver_sql("BEGIN IMMEDIATE")


database_url = (
    context.config.get_main_option("sqlalchemy.url") or os.environ["ALECRIM_DATABASE_URL"]
)
# Foreign keys stay off here: a batch migration drops and recreates its table, which would cascade.
engine = create_engine(database_url, connect_args={"isolation_level": None})
event.listen(engine, "begin", begin_transaction)
with engine.begin() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_as_batch=True,
        render_item=render_column_type,
    )
    context.run_migrations()
engine.dispose()
