from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    HE = "he"
    ES = "es"
    DE = "de"
    FR = "fr"
    PT = "pt"

    @property
    def is_right_to_left(self) -> bool:
        return self is Language.HE
