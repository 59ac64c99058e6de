import asyncio
import os

import pytest
from click.testing import CliRunner

from otide.cli import cli


@pytest.fixture
def run_command(app, database_url):
    """Runs `otide` in a thread, since each command starts its own event loop."""

    async def run_command(*arguments, **variables):
        inherited = dict.fromkeys(name for name in os.environ if name.startswith("OTIDE_"))
        runner = CliRunner(env=inherited | {"DATABASE_URL": database_url} | variables)
        return await asyncio.to_thread(
            runner.invoke, cli, list(map(str, arguments)), catch_exceptions=False
        )

    return run_command


@pytest.fixture
def import_file(run_command, school):
    async def import_file(path, *options):
        return await run_command("import-roster", "--school-id", school.school_id, *options, path)

    return import_file


@pytest.fixture
def import_csv(import_file, tmp_path):
    async def import_csv(text, *options, encoding="utf-8"):
        path = tmp_path / "roster.csv"
        path.write_bytes(text.encode(encoding))
        return await import_file(path, *options)

    return import_csv


@pytest.fixture
def list_students(school):
    async def list_students():
        students = (await school.get_json("/students"))["items"]
        return sorted(students, key=lambda student: student["studentNumber"])

    return list_students
