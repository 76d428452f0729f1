import asyncio
import logging
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import NameEmail, SecretStr

from evenside.config import EnvironmentSettings, Port
from evenside.mail.mailer import MailUnavailableError

logger = logging.getLogger(__name__)

# Short enough for a 503 to reach the app before its own 10 s request timeout.
SEND_TIMEOUT_SECONDS = 8


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: NameEmail


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        sender = self._settings.mail_from
        message["From"] = formataddr((sender.name, sender.email))
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])

        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    hostname=self._settings.smtp_host,
                    port=self._settings.smtp_port,
                    username=self._settings.smtp_username,
                    password=self._settings.smtp_password.get_secret_value(),
                    use_tls=self._settings.smtp_security == "tls",
                    start_tls=self._settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text can hold the recipient's address.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise MailUnavailableError from error
