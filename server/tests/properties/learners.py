"""A Premium account with rows in most tables, and requests that are valid for it."""

from dataclasses import dataclass
from uuid import uuid4

from tests.mocks.identity_provider import NONCE, build_claims, sign_claims
from tests.support.factories import CORRECT_ANSWERS, Account
from tests.support.sign_in import PASSWORD


@dataclass
class Learner:
    account: Account
    # Valid values by field name, for the fields whose schema is not enough to make one.
    examples: dict

    def build_valid_values(self, operation):
        return {
            name: self.examples[name] if name in self.examples else build_value(field.schema)
            for name, field in operation.fields.items()
            if field.is_required or name in self.examples
        }


def build_value(schema):
    if "enum" in schema:
        return schema["enum"][0]
    if schema.get("format") == "uuid":
        return str(uuid4())
    return {"string": "Example", "integer": 0, "boolean": True, "array": []}[schema["type"]]


def build_examples(account, lesson, question_id, current_time):
    today = current_time.date().isoformat()
    return {
        "answers": CORRECT_ANSWERS,
        "completed_at": current_time.isoformat(),
        "email": account.user.email,
        "friend_code": account.user.friend_code,
        "identity_token": sign_claims(build_claims("apple", current_time)),
        "lesson_id": str(lesson.id),
        "local_date": today,
        "nonce": NONCE,
        "password": PASSWORD,
        "question_id": str(question_id),
        "target_id": str(lesson.id),
        "timezone": "UTC",
        "until": current_time.isoformat(),
        "week_start": today,
    }
