"""Normalization of text as people type or paste it."""

import unicodedata

CYRILLIC_TO_LATIN = str.maketrans("АСЕНКМРТХУ", "ACEHKMPTXY")


def normalize_code(value: str) -> str:
    """Return the letters and digits of `value`, in upper case and with ASCII digits.

    Spaces, punctuation, direction marks and modifier letters (a Japanese keyboard's hyphen) are dropped.
    """
    characters = unicodedata.normalize("NFKC", value).upper().translate(CYRILLIC_TO_LATIN)

    return "".join(
        str(unicodedata.decimal(character, character))
        for character in characters
        if character.isalnum() and unicodedata.category(character) != "Lm"
    )


def normalize_email(value: str) -> str:
    characters = unicodedata.normalize("NFKC", value)
    visible_text = "".join(character for character in characters if unicodedata.category(character) != "Cf")

    # A Turkish keyboard capitalizes i as U+0130, which lower() would turn into two code points.
    return visible_text.strip().replace("\u0130", "i").lower()
