from typing import Literal

Locale = Literal["tr", "en", "fr", "it", "de", "nl", "es", "ar", "ko", "ja", "zh-Hans", "pt", "pl", "ru"]
