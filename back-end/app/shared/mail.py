import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from fastapi.concurrency import run_in_threadpool

from app.shared.errors import ApiError, ErrorCode
from app.shared.settings import SmtpSettings


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Raises ApiError with code mail_unavailable when the mail is not accepted."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    async def send(self, mail: Mail) -> None:
        try:
            await run_in_threadpool(self._send_blocking, mail)
        except OSError as error:
            # The text of an SMTP error can quote the recipient.
            message = f"SMTP delivery failed with {type(error).__name__}"
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, message) from error

    def _send_blocking(self, mail: Mail) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(self._build_message(mail), to_addrs=[mail.to])

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        timeout = self._settings.smtp_timeout_seconds
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)

    def _build_message(self, mail: Mail) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.mail_from)
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        return message
