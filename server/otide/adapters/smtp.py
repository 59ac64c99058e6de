"""Codes by email, always over TLS."""

import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import EmailStr, Field, FilePath, SecretStr
from pydantic_settings import SettingsConfigDict

from otide.adapters.gateway import GATEWAY_TIMEOUT_SECONDS, format_code_message
from otide.core.settings import EnvironmentSettings
from otide.domain.authentication.senders import CodeDeliveryError

FIRST_PERMANENT_REPLY_CODE = 500


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="OTIDE_SMTP_")

    host: str
    sender: EmailStr
    port: int = Field(default=587, ge=1, le=65535)
    tls: Literal["starttls", "implicit"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    # For a relay whose certificate comes from a private authority.
    ca_file: FilePath | None = None


class SmtpCodeSender:
    def __init__(self, settings: SmtpSettings, timeout: float = GATEWAY_TIMEOUT_SECONDS) -> None:
        self._settings = settings
        self._timeout = timeout
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)

    async def send_code(self, *, recipient: str, code: str) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(recipient, code),
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() or None,
                use_tls=settings.tls == "implicit",
                start_tls=settings.tls == "starttls",
                tls_context=self._tls_context,
                timeout=self._timeout,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise _classify_reply(error.recipients[0].code) from error
        except aiosmtplib.SMTPResponseException as error:
            raise _classify_reply(error.code) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            retryable = isinstance(error, ConnectionError | TimeoutError)
            raise CodeDeliveryError(type(error).__name__, retryable=retryable) from error

    def _build_message(self, recipient: str, code: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr(("Otide", self._settings.sender))
        message["To"] = recipient
        message["Subject"] = "Your Otide sign-in code"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.sender.rpartition("@")[2])
        message.set_content(format_code_message(code))
        return message


def _classify_reply(reply_code: int) -> CodeDeliveryError:
    return CodeDeliveryError(
        f"SMTP reply {reply_code}", retryable=reply_code < FIRST_PERMANENT_REPLY_CODE
    )
