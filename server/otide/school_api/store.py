from uuid import UUID

from fastapi import APIRouter

from otide.domain.wallets.credits import CreditResult, NewTopUp, record_top_up, refund_purchase
from otide.domain.wallets.purchases import NewPurchase, PurchaseResult, record_purchase
from otide.http.dependencies import Database, Now
from otide.school_api.dependencies import CallingSchool

router = APIRouter(tags=["Store"])


@router.post("/purchases")
async def post_purchase(
    body: NewPurchase, school: CallingSchool, database: Database, now: Now
) -> PurchaseResult:
    """Charge a student card. A decline is a 200 with its reason."""
    return await record_purchase(database, school=school, purchase=body, now=now)


@router.post("/purchases/{purchase_id}/refund")
async def post_refund(
    purchase_id: UUID, school: CallingSchool, database: Database, now: Now
) -> CreditResult:
    """Refund an approved purchase in full, once."""
    return await refund_purchase(database, school=school, purchase_id=purchase_id, now=now)


@router.post("/top-ups")
async def post_top_up(
    body: NewTopUp, school: CallingSchool, database: Database, now: Now
) -> CreditResult:
    """Credit a wallet with money that the school has received."""
    return await record_top_up(database, school=school, top_up=body, now=now)
