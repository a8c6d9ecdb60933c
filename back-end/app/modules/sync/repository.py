"""Reads and writes records. The number of statements does not depend on the number of records."""

from collections.abc import Iterable
from typing import Any, Generic
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Executable, select
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import bindparam, delete, func, tuple_

from app.modules.sync import records
from app.modules.sync.models import DayRow, ProfileRow, RecapRow, RecordRow, SwapOptionRow, TaskRow
from app.modules.sync.records import RecordT
from app.shared.sql import build_bulk_insert, get_table

DayRecord = records.SyncedDay | records.SyncedDayTombstone
RecapRecord = records.SyncedRecap | records.SyncedRecapTombstone
Row = dict[str, Any]


class RecordRepository(Generic[RecordT]):
    def __init__(
        self,
        model: type[RecordRow],
        adapter: TypeAdapter[RecordT],
        *child_columns: ColumnElement[Any],
    ) -> None:
        self.adapter = adapter
        self._table = table = get_table(model)
        has_key = tuple_(*table.primary_key).in_(bindparam("keys", expanding=True))
        self._select_by_revisions = (
            select(table, *child_columns)
            .where(
                table.c.account_id == bindparam("account_id"),
                table.c.revision > bindparam("since"),
                table.c.revision <= bindparam("until"),
            )
            .order_by(table.c.revision)
        )
        self._delete_by_keys = delete(table).where(has_key).returning(table, *child_columns)
        self._insert = build_bulk_insert(model)

    async def find_by_revisions(
        self, connection: AsyncConnection, account_id: UUID, since: int, until: int
    ) -> list[RecordT]:
        parameters = {"account_id": account_id, "since": since, "until": until}
        return await self._fetch_records(connection, self._select_by_revisions, parameters)

    async def delete_by_keys(
        self, connection: AsyncConnection, account_id: UUID, keys: Iterable[tuple[object, ...]]
    ) -> list[RecordT]:
        """Returns the deleted records."""
        parameters = {"keys": [(account_id, *key) for key in keys]}
        return await self._fetch_records(connection, self._delete_by_keys, parameters)

    async def insert_records(
        self, connection: AsyncConnection, account_id: UUID, new_records: Iterable[RecordT]
    ) -> None:
        rows = [
            record.model_dump(by_alias=False)
            | {"account_id": account_id, "writer_device_id": record.writer_device_id}
            for record in new_records
        ]
        await connection.execute(self._insert, self._group_rows_by_table(rows))

    def _group_rows_by_table(self, rows: list[Row]) -> dict[str, list[Row]]:
        return {self._table.name: rows}

    async def _fetch_records(
        self, connection: AsyncConnection, statement: Executable, parameters: Row
    ) -> list[RecordT]:
        result = await connection.execute(statement, parameters)
        return [self.adapter.validate_python(row._asdict()) for row in result]


def build_tasks_column() -> ColumnElement[Any]:
    """A day's tasks as a JSON array, each with its swap options."""
    days, tasks, options = get_table(DayRow), get_table(TaskRow), get_table(SwapOptionRow)
    options_array = (
        select(func.json_agg(aggregate_order_by(options.table_valued(), options.c.option_index)))
        .where(
            options.c.account_id == tasks.c.account_id,
            options.c.date == tasks.c.date,
            options.c.slot == tasks.c.slot,
        )
        .scalar_subquery()
    )
    day_tasks = (
        select(tasks, func.coalesce(options_array, func.json_build_array()).label("swap_options"))
        .where(tasks.c.account_id == days.c.account_id, tasks.c.date == days.c.date)
        .correlate(days)
        .subquery()
    )
    return select(func.json_agg(day_tasks.table_valued(), type_=JSONB)).label("tasks")


class DayRepository(RecordRepository[DayRecord]):
    """A day is one record in three tables. Deleting its row cascades to the other two."""

    def __init__(self) -> None:
        super().__init__(DayRow, TypeAdapter(DayRecord), build_tasks_column())
        self._insert = self._insert.add_cte(
            build_bulk_insert(TaskRow).cte(), build_bulk_insert(SwapOptionRow).cte()
        )

    def _group_rows_by_table(self, rows: list[Row]) -> dict[str, list[Row]]:
        task_rows, option_rows = [], []
        for day in rows:
            for task in day.pop("tasks", []):
                key = {"account_id": day["account_id"], "date": day["date"], "slot": task["slot"]}
                for index, option in enumerate(task.pop("swap_options")):
                    option_rows.append(option | key | {"option_index": index})
                task_rows.append(task | key)
        return {"days": rows, "tasks": task_rows, "swap_options": option_rows}


profile_repository = RecordRepository(ProfileRow, TypeAdapter(records.SyncedProfile))
day_repository = DayRepository()
recap_repository: RecordRepository[RecapRecord] = RecordRepository(
    RecapRow, TypeAdapter(RecapRecord)
)
