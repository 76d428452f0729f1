import json
from email.message import EmailMessage
from importlib.resources import files

from email_validator import validate_email

from evenside.locales import Locale

TRANSLATIONS: dict[Locale, dict[str, str]] = json.loads(files("evenside.mail").joinpath("sign_in.json").read_bytes())


def build_sign_in_message(email: str, code: str, locale: Locale) -> EmailMessage:
    strings = TRANSLATIONS[locale]
    message = EmailMessage()
    # An internationalized domain in its ASCII form needs no SMTPUTF8 support.
    message["To"] = validate_email(email, check_deliverability=False).ascii_email or email
    message["Subject"] = strings["subject"]
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(f"{strings['instruction']}\n\n{code}\n\n{strings['notice']}\n", cte="quoted-printable")
    message["Content-Language"] = locale

    return message
