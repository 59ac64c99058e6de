import json
from uuid import UUID

import click

from otide.cli.transactions import run_in_transaction
from otide.domain.schools.service import (
    SchoolProfile,
    create_school,
    rotate_api_key,
    update_school,
)

school_id_option = click.option("--school-id", required=True, type=click.UUID)


@click.command("create-school")
@click.option("--name", required=True)
@click.option("--email", help="Shown to parents as 'Email school'.")
@click.option("--phone", help="Shown to parents as 'Call school'.")
@click.option("--has-store", is_flag=True)
@click.option("--has-pickup-cards", is_flag=True)
def run_create_school(**options: object) -> None:
    """Create a school, and print its id and API key."""
    profile = SchoolProfile.model_validate(options)
    school, api_key = run_in_transaction(lambda database: create_school(database, profile=profile))
    click.echo(json.dumps({"id": str(school.id), "apiKey": api_key}))


@click.command("update-school")
@school_id_option
@click.option("--name")
@click.option("--email", help="An empty value removes the address.")
@click.option("--phone", help="An empty value removes the number.")
@click.option("--has-store/--no-store", default=None)
@click.option("--has-pickup-cards/--no-pickup-cards", default=None)
def run_update_school(school_id: UUID, **options: object) -> None:
    """Change the given details of a school, and print all of them."""
    changes = {
        name: None if value == "" else value for name, value in options.items() if value is not None
    }
    profile = run_in_transaction(
        lambda database: update_school(database, school_id=school_id, changes=changes)
    )
    click.echo(json.dumps({"id": str(school_id), **profile.model_dump(by_alias=True)}))


@click.command("rotate-school-key")
@school_id_option
def run_rotate_school_key(school_id: UUID) -> None:
    """Print a new API key for a school. The old key stops at once."""
    api_key = run_in_transaction(lambda database: rotate_api_key(database, school_id=school_id))
    click.echo(json.dumps({"id": str(school_id), "apiKey": api_key}))
