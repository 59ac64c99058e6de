from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from otide.domain.notifications.senders import PushOutcome

SECRET_KEY = "test-secret-key-of-32-characters"
# Thursday, 8:00 AM in Lagos.
START_TIME = datetime(2027, 1, 14, 7, 0, tzinfo=UTC)


@dataclass
class FakeClock:
    current_time: datetime = START_TIME

    def now(self):
        return self.current_time

    def advance(self, **duration):
        self.current_time += timedelta(**duration)


@dataclass
class FakeCodeSender:
    recipients: list = field(default_factory=list)
    codes: list = field(default_factory=list)
    # Raised by the next calls, one each.
    errors: list = field(default_factory=list)

    async def send_code(self, *, recipient, code):
        self.recipients.append(recipient)
        self.codes.append(code)
        if self.errors:
            raise self.errors.pop(0)


@dataclass
class FakePushSender:
    outcome: PushOutcome = PushOutcome.ACCEPTED
    attempted: list = field(default_factory=list)
    delivered: list = field(default_factory=list)

    async def send_pushes(self, messages):
        self.attempted.extend(messages)
        if self.outcome == PushOutcome.ACCEPTED:
            self.delivered.extend(messages)
        return [self.outcome] * len(messages)
