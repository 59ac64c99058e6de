"""The interface between sign-in and the code delivery adapters."""

from collections.abc import Mapping
from enum import StrEnum, auto
from typing import Protocol


class CodeChannel(StrEnum):
    WHATSAPP = auto()
    SMS = auto()
    EMAIL = auto()


class CodeDeliveryError(Exception):
    """The gateway did not accept a code. `reason` is logged, so it holds no recipient or code."""

    def __init__(self, reason: str, *, retryable: bool) -> None:
        super().__init__(reason)
        self.retryable = retryable


class CodeSender(Protocol):
    async def send_code(self, *, recipient: str, code: str) -> None:
        """Send `code` to an E.164 number or an email address, or raise CodeDeliveryError."""
        ...


CodeSenders = Mapping[CodeChannel, CodeSender]
