"""Gateway stand-ins that print what they would send."""

from collections.abc import Sequence

from otide.adapters.registry import Adapters
from otide.domain.authentication.senders import CodeChannel
from otide.domain.notifications.senders import PushMessage, PushOutcome


class LoggingCodeSender:
    def __init__(self, channel: CodeChannel) -> None:
        self._channel = channel

    async def send_code(self, *, recipient: str, code: str) -> None:
        print(f"Sign-in code for {recipient} by {self._channel}: {code}", flush=True)


class LoggingPushSender:
    async def send_pushes(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        for message in messages:
            print(f"Push to {message.push_token}: {message.title} | {message.body}", flush=True)
        return [PushOutcome.ACCEPTED] * len(messages)


def create_logging_adapters() -> Adapters:
    return Adapters(
        code_senders={channel: LoggingCodeSender(channel) for channel in CodeChannel},
        push_sender=LoggingPushSender(),
    )
