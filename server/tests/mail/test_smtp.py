from typing import get_args

import pytest

from dev.server_process import find_free_port
from evenside.locales import Locale
from evenside.mail.mailer import MailUnavailableError
from evenside.mail.sign_in import build_sign_in_message
from evenside.mail.smtp import SmtpMailer, SmtpSettings
from tests.support.fakes import extract_code


async def send_code(port, locale="en", email="therapist@example.com", security="none"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1", smtp_port=port, smtp_security=security, mail_from="Evenside <sign-in@example.com>"
    )
    await SmtpMailer(settings).send_message(build_sign_in_message(email, "004217", locale))


async def test_delivers_the_sign_in_mail(smtp_inbox):
    await send_code(smtp_inbox.port, "tr")

    [message] = smtp_inbox.messages
    assert message["From"] == "Evenside <sign-in@example.com>"
    assert message["To"] == "therapist@example.com"
    assert message["Subject"] == "Evenside giriş kodunuz"
    assert message["Content-Language"] == "tr"


async def test_delivers_the_code_in_14_languages(smtp_inbox):
    for locale in get_args(Locale):
        await send_code(smtp_inbox.port, locale)

    assert len({message["Subject"] for message in smtp_inbox.messages}) == 14
    assert len({message.get_content() for message in smtp_inbox.messages}) == 14
    assert {extract_code(message) for message in smtp_inbox.messages} == {"004217"}


async def test_delivers_to_an_internationalized_domain_without_smtputf8(smtp_inbox):
    await send_code(smtp_inbox.port, email="praxis@müller.example.com")

    assert smtp_inbox.messages[0]["To"] == "praxis@xn--mller-kva.example.com"


async def test_logs_a_rejection_without_the_address(smtp_inbox, caplog):
    smtp_inbox.reply = "550 therapist@example.com is unknown"

    with pytest.raises(MailUnavailableError):
        await send_code(smtp_inbox.port)

    assert caplog.messages == ["SMTP delivery failed: SMTPDataError"]


async def test_fails_when_the_smtp_server_is_unreachable():
    with pytest.raises(MailUnavailableError):
        await send_code(find_free_port())


async def test_sends_nothing_when_starttls_is_not_offered(smtp_inbox):
    with pytest.raises(MailUnavailableError):
        await send_code(smtp_inbox.port, security="starttls")

    assert smtp_inbox.messages == []
