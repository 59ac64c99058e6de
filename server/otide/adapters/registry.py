"""The set of gateways that an entry point hands to the server."""

from dataclasses import dataclass

from otide.domain.authentication.senders import CodeSenders
from otide.domain.notifications.senders import PushSender


@dataclass(frozen=True)
class Adapters:
    # A channel without a sender is not offered.
    code_senders: CodeSenders
    # None when no push gateway is configured.
    push_sender: PushSender | None
