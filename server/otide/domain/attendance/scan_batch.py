"""The gate's rules: decides the result of each scan, without I/O."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from otide.domain.attendance.models import EventType
from otide.domain.attendance.scan_references import DUPLICATE_WINDOW, ScannedChild, ScanReferences
from otide.domain.attendance.scans import RejectionReason, Scan, ScanResult, ScanStatus
from otide.domain.cards.usability import CardMisuse, PresentedCard
from otide.domain.guardians.models import Guardian
from otide.domain.schools.models import School

MAX_SCAN_AGE = timedelta(days=30)
MAX_CLOCK_SKEW = timedelta(minutes=10)


def is_in_time_range(scan: Scan, now: datetime) -> bool:
    return now - MAX_SCAN_AGE <= scan.at <= now + MAX_CLOCK_SKEW


class _ScanRejectedError(Exception):
    def __init__(self, reason: RejectionReason) -> None:
        self.reason = reason


@dataclass(frozen=True)
class NewEvent:
    id: UUID
    scan: Scan
    child: ScannedChild
    guardian: Guardian | None

    @property
    def adult_name(self) -> str | None:
        return self.guardian.full_name if self.guardian else self.scan.adult_name


@dataclass
class ScanBatch:
    school: School
    references: ScanReferences
    now: datetime
    new_events: list[NewEvent] = field(default_factory=list)
    misuses: list[CardMisuse] = field(default_factory=list)

    def add_scan(self, scan: Scan) -> ScanResult:
        try:
            status, event_id = self._accept_scan(scan)
        except _ScanRejectedError as error:
            return ScanResult(
                external_id=scan.external_id,
                status=ScanStatus.REJECTED,
                reason=error.reason,
                event_id=None,
            )
        return ScanResult(
            external_id=scan.external_id, status=status, reason=None, event_id=event_id
        )

    def _accept_scan(self, scan: Scan) -> tuple[ScanStatus, UUID]:
        if not is_in_time_range(scan, self.now):
            raise _ScanRejectedError(RejectionReason.TIME_OUT_OF_RANGE)
        # The card and the guardian are checked first: a gate opens for a duplicate.
        card = self._resolve_card(scan)
        child = self._resolve_child(scan, card)
        guardian = self._resolve_guardian(scan, card, child)
        if duplicate_id := self._find_duplicate(scan, child):
            return ScanStatus.DUPLICATE, duplicate_id

        event = NewEvent(id=uuid4(), scan=scan, child=child, guardian=guardian)
        self.new_events.append(event)
        self.references.event_ids_by_external_id[scan.external_id] = event.id
        self.references.event_times[child.id, scan.type][event.id] = scan.at
        return ScanStatus.RECORDED, event.id

    def _resolve_card(self, scan: Scan) -> PresentedCard | None:
        if scan.card_serial_number is None:
            return None
        card = self.references.cards_by_serial_number.get(scan.card_serial_number)
        if card is None:
            raise _ScanRejectedError(RejectionReason.CARD_UNKNOWN)
        if card.is_blocked_at(scan.at):
            self.misuses.append(CardMisuse(card=card, location="gate", at=scan.at))
            raise _ScanRejectedError(RejectionReason.CARD_BLOCKED)
        return card

    def _resolve_child(self, scan: Scan, card: PresentedCard | None) -> ScannedChild:
        if card is not None:
            return ScannedChild(card.child_id, card.child_name)
        if scan.student_number not in self.references.children_by_number:
            raise _ScanRejectedError(RejectionReason.STUDENT_UNKNOWN)
        return self.references.children_by_number[scan.student_number]

    def _resolve_guardian(
        self, scan: Scan, card: PresentedCard | None, child: ScannedChild
    ) -> Guardian | None:
        is_pickup = scan.type == EventType.PICKUP
        guardian_id = card.guardian_id if card and card.guardian_id else scan.guardian_id
        if guardian_id is None:
            if is_pickup and self.school.has_pickup_cards:
                raise _ScanRejectedError(RejectionReason.GUARDIAN_NOT_APPROVED)
            return None
        guardian = self.references.guardians_by_id.get(guardian_id)
        if guardian is None or guardian.child_id != child.id:
            raise _ScanRejectedError(RejectionReason.GUARDIAN_NOT_APPROVED)
        if is_pickup and not guardian.can_collect_at(scan.at):
            raise _ScanRejectedError(RejectionReason.GUARDIAN_NOT_APPROVED)
        return guardian

    def _find_duplicate(self, scan: Scan, child: ScannedChild) -> UUID | None:
        if scan.external_id in self.references.event_ids_by_external_id:
            return self.references.event_ids_by_external_id[scan.external_id]
        for event_id, at in self.references.event_times[child.id, scan.type].items():
            if abs(scan.at - at) <= DUPLICATE_WINDOW:
                return event_id
        return None
