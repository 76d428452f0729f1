import re
from datetime import timedelta

from evenside.clock import get_system_time
from evenside.mail.mailer import MailUnavailableError


def extract_code(message):
    return re.search(r"\d{6}", message.get_content()).group()


class FakeClock:
    def __init__(self):
        self.reset()

    def reset(self):
        self._now = get_system_time()

    def __call__(self):
        return self._now

    def advance(self, **duration):
        self._now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.is_available = True

    async def send_message(self, message):
        if not self.is_available:
            raise MailUnavailableError

        self.messages.append(message)
