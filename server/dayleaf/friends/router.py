from uuid import UUID

from fastapi import APIRouter

from dayleaf.auth.dependencies import AuthenticatedRead, CurrentUser
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.friends.blocks import create_block, delete_block, load_blocked_users
from dayleaf.friends.cheers import create_cheer, load_unseen_cheers, record_cheers_seen
from dayleaf.friends.codes import build_invitation_url
from dayleaf.friends.friendships import (
    answer_request,
    cancel_request,
    end_friendship,
    request_friendship,
)
from dayleaf.friends.listing import count_incoming_requests, load_friends, load_pending_requests
from dayleaf.friends.schemas import (
    BlocksResponse,
    CheersSeenRequest,
    FriendActivityResponse,
    FriendCodeRequest,
    FriendRequest,
    FriendsResponse,
)

router = APIRouter(prefix="/v1", tags=["friends"])


@router.get("/friends")
async def list_friends(
    user: CurrentUser, context: Context, database: Database, current_time: CurrentTime
) -> FriendsResponse:
    incoming_requests, outgoing_requests = await load_pending_requests(database, user.id)
    return FriendsResponse(
        friends=await load_friends(database, user, current_time),
        incoming_requests=incoming_requests,
        outgoing_requests=outgoing_requests,
        friend_code=user.friend_code,
        invitation_url=build_invitation_url(context.settings.public_url, user.friend_code),
    )


@router.get("/friends/activity")
async def get_friend_activity(read: AuthenticatedRead) -> FriendActivityResponse:
    return FriendActivityResponse(
        incoming_request_count=await count_incoming_requests(read.connection, read.caller.id),
        unseen_cheers=await load_unseen_cheers(read.connection, read.caller.id),
    )


@router.delete("/friends/{user_id}", status_code=204)
async def remove_friend(user_id: UUID, user: CurrentUser, database: Database) -> None:
    await end_friendship(database, user.id, user_id)


@router.post("/friends/{user_id}/cheers", status_code=204)
async def send_cheer(
    user_id: UUID, user: CurrentUser, database: Database, current_time: CurrentTime
) -> None:
    await create_cheer(database, user, user_id, current_time)


@router.post("/cheers/seen", status_code=204)
async def mark_cheers_seen(body: CheersSeenRequest, user: CurrentUser, database: Database) -> None:
    await record_cheers_seen(database, user.id, body.until)


@router.post("/friend-requests")
async def send_friend_request(
    body: FriendCodeRequest,
    user: CurrentUser,
    context: Context,
    database: Database,
    current_time: CurrentTime,
) -> FriendRequest:
    return await request_friendship(context, database, user, body.friend_code, current_time)


@router.post("/friend-requests/{request_id}/accept")
async def accept_friend_request(
    request_id: UUID, user: CurrentUser, database: Database
) -> FriendRequest:
    return await answer_request(database, user.id, request_id, is_accepted=True)


@router.post("/friend-requests/{request_id}/decline")
async def decline_friend_request(
    request_id: UUID, user: CurrentUser, database: Database
) -> FriendRequest:
    return await answer_request(database, user.id, request_id, is_accepted=False)


@router.delete("/friend-requests/{request_id}", status_code=204)
async def cancel_friend_request(request_id: UUID, user: CurrentUser, database: Database) -> None:
    await cancel_request(database, user.id, request_id)


@router.get("/blocks")
async def list_blocks(read: AuthenticatedRead) -> BlocksResponse:
    return BlocksResponse(users=await load_blocked_users(read.connection, read.caller.id))


@router.put("/blocks/{user_id}", status_code=204)
async def block_user(
    user_id: UUID, user: CurrentUser, database: Database, current_time: CurrentTime
) -> None:
    await create_block(database, user.id, user_id, current_time)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, database: Database) -> None:
    await delete_block(database, user.id, user_id)
