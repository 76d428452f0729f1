from email.message import EmailMessage
from typing import Protocol

from evenside.exceptions import ApiError


class MailUnavailableError(ApiError):
    status_code = 503
    error_code = "mail_unavailable"
    message = "The SMTP server did not accept the message."


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise MailUnavailableError."""
