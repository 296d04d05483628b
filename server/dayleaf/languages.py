from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    HE = "he"
    ES = "es"
    DE = "de"
    FR = "fr"
    PT = "pt"
