import socket
import ssl
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from bashirni.gateways.sms import SmsDeliveryError
from bashirni.gateways.smtp_sms import SmtpSettings, SmtpSmsGateway
from tests.accounts.sign_in_steps import PHONE

HOST = "127.0.0.1"
CODE = "480913"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply

    def get_message(self):
        (envelope,) = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"bashirni", b"secret"), handled=False)


def create_server_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(HOST).configure_cert(context)
    return context


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def send_code(port, **overrides):
    defaults = {"sender": "codes@bashirni.example", "recipient_template": "{digits}@sms.example"}
    settings = SmtpSettings(host=HOST, port=port, **defaults | overrides)
    SmtpSmsGateway(settings).send_sign_in_code(PHONE, CODE)


@pytest.fixture
def trusted_context(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return create_server_context(authority)


@pytest.fixture
def start_server():
    servers = []

    def start_smtp_server(**options):
        servers.append(Controller(RecordingHandler(), HOST, find_free_port(), **options))
        servers[-1].start()
        return servers[-1]

    yield start_smtp_server
    for server in servers:
        server.stop()


@pytest.fixture
def server(start_server, trusted_context):
    return start_server(tls_context=trusted_context, require_starttls=True)


def test_default_text_holds_the_code_and_fits_one_arabic_sms(server):
    send_code(server.port)

    text = server.handler.get_message().get_content()
    assert CODE in text
    assert len(text) <= 70


def test_recipient_subject_and_body_follow_their_templates(server):
    send_code(
        server.port,
        recipient_template="{national_number}-7@sms.example",
        subject_template="to {phone}",
        body_template="to:{digits} text:{code}",
    )

    message = server.handler.get_message()
    assert server.handler.envelopes[0].rcpt_tos == ["55123456-7@sms.example"]
    assert message["Subject"] == "to +96555123456"
    assert message.get_content().strip() == "to:96555123456 text:480913"


def test_implicit_tls_delivers(start_server, trusted_context):
    server = start_server(ssl_context=trusted_context)

    send_code(server.port, security="tls")

    assert len(server.handler.envelopes) == 1


def test_credentials_are_sent_when_configured(start_server, trusted_context):
    server = start_server(
        tls_context=trusted_context, authenticator=check_credentials, auth_required=True
    )

    send_code(server.port, username="bashirni", password="secret")

    assert len(server.handler.envelopes) == 1


def test_server_without_tls_receives_nothing(start_server):
    server = start_server()

    with pytest.raises(SmsDeliveryError):
        send_code(server.port)

    assert server.handler.envelopes == []


def test_untrusted_certificate_is_refused(start_server):
    server = start_server(tls_context=create_server_context(trustme.CA()))

    with pytest.raises(SmsDeliveryError, match="SSLCertVerificationError"):
        send_code(server.port)


def test_error_does_not_quote_the_servers_reply(server):
    server.handler.reply = f"550 Cannot deliver {CODE} to {PHONE}"

    with pytest.raises(SmsDeliveryError, match=r"^SMTP delivery raised SMTPDataError\.$"):
        send_code(server.port)


def test_unresponsive_server_times_out(unresponsive_port):
    with pytest.raises(SmsDeliveryError):
        send_code(unresponsive_port, timeout_sec=0.1)


def test_unknown_placeholder_is_refused_at_start_up():
    with pytest.raises(ValidationError, match="unknown placeholder: 'number'"):
        SmtpSettings(host=HOST, sender="a@example.com", recipient_template="{number}@sms.example")
