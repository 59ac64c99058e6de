"""The set of gateways that an entry point hands to the server."""

from dataclasses import dataclass

from otide.adapters.gateway import create_http_client
from otide.adapters.gorush import GorushPushSender, PushSettings
from otide.adapters.kannel import KannelCodeSender, SmsSettings
from otide.adapters.smtp import SmtpCodeSender, SmtpSettings
from otide.adapters.whatsapp import WhatsAppCodeSender, WhatsAppSettings
from otide.core.clock import Clock
from otide.core.settings import SettingsError
from otide.domain.authentication.senders import CodeChannel, CodeSender, CodeSenders
from otide.domain.notifications.senders import PushSender


@dataclass(frozen=True)
class Adapters:
    # A channel without a sender is not offered.
    code_senders: CodeSenders
    # None when no push gateway is configured.
    push_sender: PushSender | None


def load_code_senders() -> CodeSenders:
    """Create a sender for each channel that the environment configures."""
    senders: dict[CodeChannel, CodeSender] = {}
    if whatsapp_settings := WhatsAppSettings.load_optional():
        senders[CodeChannel.WHATSAPP] = WhatsAppCodeSender(whatsapp_settings, create_http_client())
    if sms_settings := SmsSettings.load_optional():
        senders[CodeChannel.SMS] = KannelCodeSender(sms_settings, create_http_client())
    if smtp_settings := SmtpSettings.load_optional():
        senders[CodeChannel.EMAIL] = SmtpCodeSender(smtp_settings)
    if not senders:
        raise SettingsError(
            "No channel for sign-in codes is configured: set OTIDE_SMS_*, OTIDE_WHATSAPP_* or "
            "OTIDE_SMTP_*"
        )
    return senders


def load_push_sender(clock: Clock) -> PushSender | None:
    settings = PushSettings.load_optional()
    return None if settings is None else GorushPushSender(settings, create_http_client(), clock)


def load_adapters(clock: Clock) -> Adapters:
    return Adapters(load_code_senders(), load_push_sender(clock))
