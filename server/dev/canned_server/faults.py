from dataclasses import dataclass, field
from enum import StrEnum

from pydantic import BaseModel, Field


class FaultKind(StrEnum):
    # Any call.
    SLOW = "slow"
    RATE_LIMITED = "rate_limited"
    UNAVAILABLE = "unavailable"
    HTML_PAGE = "html_page"
    # Chat completions.
    TRUNCATED = "truncated"
    REFUSAL = "refusal"
    INVALID_JSON = "invalid_json"
    # Applied by the responder of a call.
    WRONG_LANGUAGE = "wrong_language"
    WRONG_ANSWER_KEY = "wrong_answer_key"
    UNSAFE_TEXT = "unsafe_text"


class Fault(BaseModel):
    kind: FaultKind
    call_name: str | None = Field(default=None, description="The calls affected; null for all.")
    count: int | None = Field(default=None, ge=1, description="Null lasts until it is cleared.")
    delay_seconds: float = Field(default=45, ge=0, description="Used by the kind `slow`.")


@dataclass
class FaultInjector:
    fault: Fault | None = None
    _applied_count: int = field(default=0, init=False)

    def set_fault(self, fault: Fault | None) -> None:
        self.fault = fault
        self._applied_count = 0

    def consume_fault(self, call_name: str) -> Fault | None:
        fault = self.fault
        if fault is None or fault.call_name not in (None, call_name):
            return None
        self._applied_count += 1
        if self._applied_count == fault.count:
            self.set_fault(None)
        return fault
