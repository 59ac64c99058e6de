import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from otide.core.database import open_pool
from otide.core.migrate import check_schema_version
from otide.core.settings import DatabaseSettings

Result = TypeVar("Result")


def run_in_transaction(
    operation: Callable[[AsyncSession], Awaitable[Result]], *, commit: bool = True
) -> Result:
    """Run `operation` on the database at DATABASE_URL. Without `commit`, it is rolled back."""
    database_url = DatabaseSettings.load_required().database_url

    async def run_operation() -> Result:
        await check_schema_version(database_url)
        async with open_pool(database_url) as pool, pool.transactional() as database:
            result = await operation(database)
            if commit:
                await database.commit()
            return result

    return asyncio.run(run_operation())
