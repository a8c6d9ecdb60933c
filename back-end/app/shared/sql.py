from sqlalchemy import Insert, Table
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import SQLModel, bindparam, column, func, insert


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]


def build_bulk_insert(model: type[SQLModel]) -> Insert:
    """An INSERT of any number of rows from one parameter, which is named after the table.

    Its SQL does not depend on the row count, so it is compiled and prepared only once.
    A column that a row omits is null.
    """
    table = get_table(model)
    rows = (
        func.jsonb_to_recordset(bindparam(table.name, type_=JSONB))
        .table_valued(*(column(source.name, source.type) for source in table.columns))
        .render_derived(with_types=True)
    )
    return insert(table).from_select(table.columns.keys(), rows.select())
