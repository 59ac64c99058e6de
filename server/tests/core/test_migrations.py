from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from otide.core.database import Model


async def test_migrations_produce_the_schema_of_the_models(pool):
    def list_differences(connection):
        return compare_metadata(MigrationContext.configure(connection), Model.metadata)

    async with pool.engine.connect() as connection:
        assert await connection.run_sync(list_differences) == []
