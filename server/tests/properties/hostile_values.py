"""Values that have broken parsers, drivers and date arithmetic, by the format they imitate."""

from hypothesis import strategies

WRONG_TYPES = [None, True, 1.5, [], [None], {"\ud800": "\x00"}]
NUMBERS = [-1, 0, 4, 2**31 - 1, 2**63, 10**400, float("inf"), float("nan"), "1"]
TEXTS = [
    "",
    " \t\u00a0",
    "a\x00b",
    "\ud800",
    "\u202eשלום\u200d",
    "😀" * 50,
    "e" + "\u0301" * 90,
    "İß ٠١٢ ²³",
    "\ufdfa" * 30,
    "a" * 9000,
    "a\r\nBcc: b@example.com",
    "'; SELECT 1; --",
    "%_\\",
    "{0} {{7*7}} <script>",
    "../..",
    "e30.e30.",
]
SCALARS = ["", "a\x00b", "\ud800", 10**400]
DATES = ["0001-01-01", "9999-12-31", "0000-00-00", "2027-02-30", "1969-12-31"]
TIMES = [
    "0001-01-01T00:00:00+23:59",
    "0001-01-01T00:00:00Z",
    "9999-12-31T23:59:59.999999-23:59",
    "9999-12-31T23:59:59.999999Z",
    "2027-03-10T12:00:00",
    "2027-03-10T23:59:60Z",
]
VALUES_BY_FORMAT = {
    "uuid": [*SCALARS, "0" * 32, "f" * 32, "٠" * 32],
    "date": [*SCALARS, *DATES, 2**31 - 1],
    "date-time": [*SCALARS, *TIMES, -(2**31) + 1, "253402300800"],
}
VALUES_BY_FIELD_NAME = {
    "timezone": ["Mars/Olympus", "../UTC", "America", "tzdata.zi", "utc", "Pacific/Kiritimati"],
    "email": [
        '"a b"@example.com',
        "a@[127.0.0.1]",
        "שלום@דוגמה.example.com",
        "a@xn--.example.com",
        "=?utf-8?q?a=0Ab?=@example.com",
        "a" * 240 + "@example.com",
    ],
}

RANDOM_TEXTS = strategies.text(strategies.characters(exclude_categories=()), max_size=40)
RANDOM_JSON = strategies.recursive(
    strategies.none() | strategies.integers() | strategies.floats() | RANDOM_TEXTS,
    lambda items: strategies.lists(items) | strategies.dictionaries(RANDOM_TEXTS, items),
    max_leaves=5,
)


def list_typed_values(schema):
    if "enum" in schema:
        return SCALARS + schema["enum"][:4]
    match schema["type"]:
        case "array":
            items = list_typed_values(schema["items"])
            return [[item] * 4 for item in items] + [items[-1:] * 3000]
        case "string":
            return VALUES_BY_FORMAT.get(schema.get("format"), TEXTS)
        case _:
            return NUMBERS


def list_hostile_values(name, field):
    # Outside a JSON body, every value arrives as text.
    wrong_types = WRONG_TYPES if field.location == "body" else []
    return wrong_types + list_typed_values(field.schema) + VALUES_BY_FIELD_NAME.get(name, [])
