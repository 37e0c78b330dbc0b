import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from leadout.core.errors import UnavailableError
from leadout.settings import SmtpSettings

SMTP_TIMEOUT_S = 10

logger = logging.getLogger(__name__)


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            asyncio.run(self._deliver_message(message))
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise UnavailableError(
                "mail_unavailable", "We couldn’t send the email. Check the address and try again."
            ) from error

    async def _deliver_message(self, message: EmailMessage) -> None:
        password = self.settings.password
        await aiosmtplib.send(
            message,
            hostname=self.settings.host,
            port=self.settings.port,
            username=self.settings.username,
            password=password.get_secret_value() if password else None,
            use_tls=self.settings.security == "tls",
            start_tls=self.settings.security == "starttls",
            timeout=SMTP_TIMEOUT_S,
        )
