import email
import email.policy


class SmtpInbox:
    """An aiosmtpd handler that keeps the messages it accepts."""

    def __init__(self):
        self.messages = []
        self.port = None
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _smtp_session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))

        return self.reply
