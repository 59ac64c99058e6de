from pathlib import Path
from uuid import UUID

import click

from otide.cli.schools import school_id_option
from otide.cli.transactions import run_in_transaction
from otide.core.clock import SystemClock
from otide.domain.roster_import.service import import_roster
from otide.domain.roster_import.table import read_roster_table


@click.command("import-roster")
@school_id_option
@click.option("--dry-run", is_flag=True, help="Check the file and count the changes only.")
@click.option(
    "--extra-column",
    "extra_columns",
    multiple=True,
    metavar="NAME",
    help="Show this column to parents on the child's profile. Can be repeated.",
)
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def run_import_roster(
    school_id: UUID, dry_run: bool, extra_columns: tuple[str, ...], file: Path
) -> None:
    """Create or update students from a .csv or .xlsx file, all or nothing."""
    table = read_roster_table(file, extra_columns=extra_columns)
    if table.skipped_columns:
        click.echo(f"Skipped columns: {', '.join(table.skipped_columns)}")

    def report_progress(row_count: int) -> None:
        click.echo(f"Processed {row_count:,} of {len(table.rows):,} rows", err=True)

    summary = run_in_transaction(
        lambda database: import_roster(
            database,
            school_id=school_id,
            table=table,
            report_progress=report_progress,
            now=SystemClock().now(),
        ),
        commit=not dry_run,
    )
    unchanged_count = len(table.rows) - summary.created_count - summary.updated_count
    click.echo(
        f"Students: {summary.created_count} created, {summary.updated_count} updated, "
        f"{unchanged_count} unchanged. Cards issued: {summary.issued_card_count}."
    )
    if dry_run:
        click.echo("Dry run: nothing was saved.")
