from uuid import UUID

from pydantic import Field

from dayleaf.lessons.schemas import LessonSummary
from dayleaf.schemas import ResponseModel


class LibraryPage(ResponseModel):
    lessons: list[LessonSummary] = Field(description="Newest first.")
    next_cursor: UUID | None = Field(description="The next page's `cursor`; null on the last page.")
