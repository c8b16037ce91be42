"""Sends sign-in codes through an email-to-SMS gateway."""

import smtplib
import ssl
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from bashirni.gateways.sms import SmsDeliveryError

# One Arabic SMS holds 70 characters.
DEFAULT_BODY_TEMPLATE = "رمز الدخول إلى بشّرني: {code}\nلا تشاركه مع أحد."


def render_template(template: str, phone: str, code: str) -> str:
    """Fill in {code}, {phone} (+96555123456), {digits} (96555123456) and {national_number}."""
    return template.format(
        code=code,
        phone=phone,
        digits=phone.removeprefix("+"),
        national_number=phone.removeprefix("+965"),
    )


def check_template(template: str) -> str:
    try:
        render_template(template, phone="", code="")
    except LookupError as error:
        raise ValueError(f"The template has an unknown placeholder: {error}.") from None
    return template


Template = Annotated[str, AfterValidator(check_template)]


class SmtpSettings(BaseSettings):
    """Gateways differ in where they expect the number and the text, so each part is a template."""

    model_config = SettingsConfigDict(env_prefix="SMTP_", frozen=True, hide_input_in_errors=True)

    host: str = Field(min_length=1)
    port: int = 587
    security: Literal["starttls", "tls"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    timeout_sec: float = Field(default=10, gt=0)
    sender: str = Field(pattern="@")
    recipient_template: Template = Field(pattern="@")
    subject_template: Template = ""
    body_template: Template = DEFAULT_BODY_TEMPLATE


class SmtpSmsGateway:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings
        # smtplib's own default context verifies no certificate.
        self.tls_context = ssl.create_default_context()

    def send_sign_in_code(self, phone: str, code: str) -> None:
        try:
            self.send_message(self.build_message(phone, code))
        except OSError as error:
            # Only the class name, because a server's reply can quote the number or the code.
            raise SmsDeliveryError(f"SMTP delivery raised {type(error).__name__}.") from None

    def build_message(self, phone: str, code: str) -> EmailMessage:
        # Some gateways accept only 7-bit transfer encodings.
        message = EmailMessage(SMTP.clone(cte_type="7bit"))
        message["From"] = self.settings.sender
        message["To"] = render_template(self.settings.recipient_template, phone, code)
        message["Subject"] = render_template(self.settings.subject_template, phone, code)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(render_template(self.settings.body_template, phone, code))
        return message

    def send_message(self, message: EmailMessage) -> None:
        settings = self.settings
        with self.open_connection() as connection:
            if settings.security == "starttls":
                connection.starttls(context=self.tls_context)
            if settings.username:
                connection.login(settings.username, settings.password.get_secret_value())
            connection.send_message(message)

    def open_connection(self) -> smtplib.SMTP:
        host, port, timeout = self.settings.host, self.settings.port, self.settings.timeout_sec
        if self.settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self.tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)
