"""SQL fragments over friendships, shared with the league."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, case, or_, select

from dayleaf.friends.models import Friendship, FriendshipStatus


def match_participant(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return or_(Friendship.requester_id == user_id, Friendship.addressee_id == user_id)


def match_pair(first_id: UUID, second_id: UUID) -> ColumnElement[bool]:
    return or_(
        and_(Friendship.requester_id == first_id, Friendship.addressee_id == second_id),
        and_(Friendship.requester_id == second_id, Friendship.addressee_id == first_id),
    )


def select_other_user_id(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[UUID]:
    return case(
        (Friendship.requester_id == user_id, Friendship.addressee_id),
        else_=Friendship.requester_id,
    )


def select_friend_ids(user_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID]:
    return select(select_other_user_id(user_id).label("user_id")).where(
        match_participant(user_id), Friendship.status == FriendshipStatus.ACCEPTED
    )
