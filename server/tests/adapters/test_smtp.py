import socket
import ssl
from contextlib import ExitStack
from dataclasses import dataclass, field

import pytest
import trustme
from aiosmtpd.controller import Controller

from dev.processes import find_free_port
from otide.adapters.smtp import SmtpCodeSender, SmtpSettings
from tests.support.senders import capture_delivery_error

RECIPIENT = "chioma@example.com"


@dataclass
class Mailbox:
    reply: str = "250 OK"
    envelopes: list = field(default_factory=list)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def start_relay(mailbox, tmp_path):
    """Starts an SMTP server, and returns the settings that trust its certificate."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    tls_options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        "implicit": {"ssl_context": context},
        None: {},
    }
    with ExitStack() as stack:

        def start_relay(tls="starttls"):
            relay = Controller(
                mailbox,
                "127.0.0.1",
                find_free_port(),
                server_hostname="localhost",
                **tls_options[tls],
            )
            relay.start()
            stack.callback(relay.stop)
            return SmtpSettings(
                host="127.0.0.1",
                port=relay.port,
                sender="codes@example.com",
                tls=tls or "starttls",
                ca_file=tmp_path / "ca.pem",
            )

        yield start_relay


@pytest.mark.parametrize("tls", ["starttls", "implicit"])
async def test_code_is_delivered_over_tls(start_relay, mailbox, tls):
    await SmtpCodeSender(start_relay(tls)).send_code(recipient=RECIPIENT, code="048213")

    [envelope] = mailbox.envelopes
    assert envelope.rcpt_tos == [RECIPIENT]
    assert b"Your Otide code is 048213." in envelope.content


async def test_relay_without_tls_gets_no_code(start_relay, mailbox):
    error = await capture_delivery_error(SmtpCodeSender(start_relay(tls=None)), RECIPIENT)

    assert (error.retryable, mailbox.envelopes) == (False, [])


async def test_untrusted_certificate_gets_no_code(start_relay, mailbox):
    settings = start_relay().model_copy(update={"ca_file": None})

    await capture_delivery_error(SmtpCodeSender(settings), RECIPIENT)

    assert mailbox.envelopes == []


@pytest.mark.parametrize(
    ("reply", "expected_retryable"), [("451 Try again later", True), ("554 Rejected", False)]
)
async def test_reply_code_decides_the_retry(start_relay, mailbox, reply, expected_retryable):
    mailbox.reply = reply

    error = await capture_delivery_error(SmtpCodeSender(start_relay()), RECIPIENT)

    assert error.retryable is expected_retryable


async def test_timeout_is_retryable():
    with socket.create_server(("127.0.0.1", 0)) as silent_relay:
        port = silent_relay.getsockname()[1]
        settings = SmtpSettings(host="127.0.0.1", port=port, sender="codes@example.com")

        error = await capture_delivery_error(SmtpCodeSender(settings, timeout=0.05), RECIPIENT)

    assert error.retryable is True
