"""SQL expressions over lessons that several features share."""

from sqlalchemy import Date, bindparam, exists, or_
from sqlalchemy.orm import aliased

from dayleaf.lessons.models import Lesson, LessonKind, LessonStatus
from dayleaf.lessons.rules import MAX_DATE_DIFFERENCE

TODAY = bindparam("today", type_=Date)

# Takes the parameter `today`. After westward travel a lesson can be dated later than today; it
# stays current, so that changing the time zone yields no additional lesson.
IS_CURRENT = Lesson.superseded_at.is_(None) & Lesson.local_date.between(
    TODAY, TODAY + MAX_DATE_DIFFERENCE.days
)

# A lesson that was superseded before its quiz stays unseen, so that a language change can serve the
# same subtopic in the new language.
IS_SEEN = (Lesson.status == LessonStatus.READY) & or_(
    Lesson.superseded_at.is_(None), Lesson.completed_at.is_not(None)
)

# A lesson that is generating, or has failed and will be retried.
IS_AWAITING_CONTENT = Lesson.status_expires_at.is_not(None) & Lesson.superseded_at.is_(None)

SameDateLesson = aliased(Lesson)

# A lesson earns points on its first attempt, and the daily lessons of one date earn them once.
CAN_EARN_POINTS = Lesson.completed_at.is_(None) & or_(
    Lesson.kind != LessonKind.DAILY,
    ~exists().where(
        SameDateLesson.user_id == Lesson.user_id,
        SameDateLesson.local_date == Lesson.local_date,
        SameDateLesson.kind == LessonKind.DAILY,
        SameDateLesson.completed_at.is_not(None),
    ),
)

# The fields of `LessonSummary`.
SUMMARY_COLUMNS = (
    Lesson.id,
    Lesson.kind,
    Lesson.status,
    Lesson.local_date,
    Lesson.topic_key,
    Lesson.subtopic,
    Lesson.title,
    Lesson.language,
    Lesson.reading_minutes,
    Lesson.question_count,
    Lesson.is_off_topic,
    Lesson.completed_at.is_not(None).label("is_completed"),
    Lesson.correct_count,
)
