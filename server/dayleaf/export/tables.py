"""Which rows and columns of each table belong in a user's export."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, bindparam, select

from dayleaf.attempts.models import Attempt, Streak
from dayleaf.auth.models import EmailChallenge, IdentityLink, UserSession
from dayleaf.billing.models import Entitlement, StorePurchase
from dayleaf.chat.models import ChatMessage
from dayleaf.database import Base
from dayleaf.friends.models import Block, Cheer, Friendship
from dayleaf.leagues.models import LeagueDeparture, LeagueMember, LeagueWeek
from dayleaf.lessons.models import Lesson, QuizQuestion
from dayleaf.notifications.models import DeviceToken
from dayleaf.reports.models import Report
from dayleaf.review.models import ReviewItem
from dayleaf.statements import USER_ID
from dayleaf.users.models import TopicChoice, User

LESSON_IDS = select(Lesson.id).where(Lesson.user_id == USER_ID)
GROUP_IDS = select(LeagueMember.group_id).where(LeagueMember.user_id == USER_ID)


@dataclass(frozen=True)
class ExportedTable:
    model: type[Base]
    is_own_row: ColumnElement[bool]
    omitted_column_names: tuple[str, ...] = ()


EXPORTED_TABLES = [
    ExportedTable(User, User.id == USER_ID, ("password_hash",)),
    ExportedTable(TopicChoice, TopicChoice.user_id == USER_ID),
    ExportedTable(Lesson, Lesson.user_id == USER_ID, ("search_text",)),
    ExportedTable(QuizQuestion, QuizQuestion.lesson_id.in_(LESSON_IDS)),
    ExportedTable(ChatMessage, ChatMessage.lesson_id.in_(LESSON_IDS)),
    ExportedTable(Attempt, Attempt.user_id == USER_ID),
    ExportedTable(Streak, Streak.user_id == USER_ID),
    ExportedTable(ReviewItem, ReviewItem.user_id == USER_ID),
    ExportedTable(LeagueMember, LeagueMember.user_id == USER_ID),
    ExportedTable(LeagueDeparture, LeagueDeparture.user_id == USER_ID),
    ExportedTable(LeagueWeek, LeagueWeek.group_id.in_(GROUP_IDS)),
    ExportedTable(
        Friendship, (Friendship.requester_id == USER_ID) | (Friendship.addressee_id == USER_ID)
    ),
    ExportedTable(Cheer, (Cheer.from_id == USER_ID) | (Cheer.to_id == USER_ID), ("is_seen",)),
    # Blocks and reports against the user belong to their authors, who are promised anonymity.
    ExportedTable(Block, Block.blocker_id == USER_ID),
    ExportedTable(Report, Report.reporter_id == USER_ID),
    ExportedTable(Entitlement, Entitlement.user_id == USER_ID),
    # Google Play's purchase id is a token.
    ExportedTable(
        StorePurchase, StorePurchase.user_id == USER_ID, ("purchase_id", "replaced_purchase_id")
    ),
    ExportedTable(UserSession, UserSession.user_id == USER_ID, ("id",)),
    ExportedTable(IdentityLink, IdentityLink.user_id == USER_ID, ("refresh_token",)),
    ExportedTable(
        EmailChallenge,
        EmailChallenge.email == bindparam("email"),
        ("id", "token_hash", "code_hash"),
    ),
    ExportedTable(DeviceToken, DeviceToken.user_id == USER_ID, ("token", "session_id")),
]
