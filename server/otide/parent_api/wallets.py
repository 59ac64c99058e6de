from uuid import UUID

from otide.core.schema import Schema


class WalletResponse(Schema):
    child_id: UUID
    balance_kobo: int
    daily_limit_kobo: int | None
    low_balance_kobo: int | None
    spent_today_kobo: int
