"""Wallet alerts, and the format of the amounts in them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from otide.domain.notifications.audiences import ChildAudience
from otide.domain.notifications.deep_links import build_child_link
from otide.domain.notifications.models import AlertKind
from otide.domain.notifications.service import Alert, notify_parents


def format_naira(amount_kobo: int) -> str:
    naira, kobo = divmod(amount_kobo, 100)
    return f"₦{naira:,}.{kobo:02}"


async def send_wallet_alert(
    database: AsyncSession, *, child_id: UUID, title: str, body: str, now: datetime
) -> None:
    alert = Alert(
        audience=ChildAudience(child_id),
        kind=AlertKind.WALLET,
        title=title,
        body=body,
        deep_link=build_child_link(child_id, "wallet"),
    )
    await notify_parents(database, alerts=[alert], now=now)
