"""Acts as a school's gate, store and office, through the School API of the dev server."""

import secrets
from datetime import timedelta
from uuid import uuid4

import click

from dev.simulator.client import STUDENTS_BY_NAME, StudentClient
from otide.core.clock import LAGOS, SystemClock
from otide.domain.attendance.models import EventType

student_argument = click.argument(
    "client",
    type=click.Choice(list(STUDENTS_BY_NAME), case_sensitive=False),
    callback=lambda _context, _parameter, first_name: StudentClient(first_name),
)
naira_argument = click.argument("naira", type=click.IntRange(1))


@click.group(help=__doc__)
def simulator() -> None:
    pass


@simulator.command("scan")
@student_argument
@click.argument("event_type", type=click.Choice([event_type.value for event_type in EventType]))
@click.option("--adult", help="A guardian's full name. Default: the first parent.")
def post_scan(client: StudentClient, event_type: str, adult: str | None) -> None:
    """Scan the student's card at the gate."""
    scan = {
        "externalId": str(uuid4()),
        "type": event_type,
        "at": SystemClock().now().isoformat(),
        "cardSerialNumber": client.get_card_serial_number(),
    }
    if event_type in (EventType.DROPOFF, EventType.PICKUP):
        full_name = adult or client.student.parents[0].full_name
        scan["guardianId"] = client.find_own_item("/guardians", fullName=full_name)["id"]
    client.send_request("POST", "/scans", scans=[scan])


@simulator.command("announce")
@student_argument
@click.argument("title")
@click.argument("body")
@click.option("--class-only", is_flag=True)
def post_announcement(client: StudentClient, title: str, body: str, class_only: bool) -> None:
    """Send an announcement to the student's school or class."""
    class_name = client.student.class_name if class_only else None
    client.post_once("/announcements", title=title, body=body, className=class_name)


@simulator.command("reply")
@student_argument
@click.argument("status", type=click.Choice(["approved", "declined"]))
@click.argument("text", required=False)
def post_reply(client: StudentClient, status: str, text: str | None) -> None:
    """Reply to the newest pending request."""
    request = client.find_own_item("/requests?status=pending")
    client.send_request("POST", f"/requests/{request['id']}/reply", status=status, reply=text)


@simulator.command("decide")
@student_argument
@click.argument("status", type=click.Choice(["approved", "rejected"]))
@click.argument("note", required=False)
def post_decision(client: StudentClient, status: str, note: str | None) -> None:
    """Decide on the newest pending guardian."""
    guardian = client.find_own_item("/guardians?status=pending")
    client.send_request("POST", f"/guardians/{guardian['id']}/decision", status=status, note=note)


@simulator.command("replace-card")
@student_argument
def post_replacement_card(client: StudentClient) -> None:
    """Replace the newest blocked card."""
    card = client.find_own_item("/cards?status=blocked")
    client.send_request(
        "POST",
        "/cards",
        childId=card["childId"],
        kind=card["kind"],
        guardianId=card["guardianId"],
        serialNumber=f"75{secrets.randbelow(10**6):06}",
        replacesCardId=card["id"],
    )


@simulator.command("buy")
@student_argument
@naira_argument
@click.argument("item", default="Meat pie")
def post_purchase(client: StudentClient, naira: int, item: str) -> None:
    """Pay at the store with the student's card."""
    items = [{"name": item, "qty": 1, "amountKobo": naira * 100}]
    client.post_once("/purchases", cardSerialNumber=client.get_card_serial_number(), items=items)


@simulator.command("refund")
@student_argument
@click.argument("purchase_id", type=click.UUID)
def post_refund(client: StudentClient, purchase_id: object) -> None:
    """Refund the purchase whose id `buy` printed."""
    client.send_request("POST", f"/purchases/{purchase_id}/refund")


@simulator.command("top-up")
@student_argument
@naira_argument
def post_top_up(client: StudentClient, naira: int) -> None:
    """Add money to the student's wallet."""
    client.post_once("/top-ups", childId=client.get_child_id(), amountKobo=naira * 100)


@simulator.command("pass-deadline")
@student_argument
def put_past_deadline(client: StudentClient) -> None:
    """Make today a school day whose arrival deadline has just passed."""
    deadline = SystemClock().now().astimezone(LAGOS) - timedelta(minutes=1)
    client.send_request(
        "PUT", "/calendar", arrivalDeadline=f"{deadline:%H:%M}", schoolDays=[f"{deadline:%Y-%m-%d}"]
    )


if __name__ == "__main__":
    simulator(prog_name="npm run simulate:school --")
