from fastapi import APIRouter, Depends

from dayleaf.auth.admission import PASSWORD_ADMISSION
from dayleaf.auth.challenges import SIGN_IN_PURPOSES, consume_code, consume_token
from dayleaf.auth.dependencies import CurrentSession, CurrentUser, OptionalSession
from dayleaf.auth.email_change import replace_unverified_email
from dayleaf.auth.email_proof import prove_email, start_proven_session
from dayleaf.auth.identity_sign_in import sign_in_identity
from dayleaf.auth.limits import EMAIL_CHANGE_LIMIT, FAILED_SIGN_IN_LIMIT, limit_client_requests
from dayleaf.auth.mail_requests import CurrentMailRequester
from dayleaf.auth.models import ChallengePurpose
from dayleaf.auth.schemas import (
    CodeRequest,
    CodeVerificationRequest,
    EmailChangeRequest,
    IdentitySignInRequest,
    LinkVerificationRequest,
    PasswordRequest,
    ProofResponse,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from dayleaf.auth.service import (
    authenticate_password,
    register_user,
    replace_password,
    start_session,
)
from dayleaf.auth.sessions import revoke_sessions
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.rate_limits.service import consume_rate_limit, refund_rate_limit
from dayleaf.users.schemas import UserResponse
from dayleaf.users.service import load_user_response

router = APIRouter(prefix="/v1/auth", tags=["auth"], dependencies=[Depends(limit_client_requests)])


@router.post("/sign-up", dependencies=[PASSWORD_ADMISSION])
async def sign_up(
    body: SignUpRequest,
    context: Context,
    database: Database,
    mail_requester: CurrentMailRequester,
    current_time: CurrentTime,
) -> SessionResponse:
    user = await register_user(database, body, current_time)
    await mail_requester.request_verification(user)
    return await start_session(database, context.settings, user, current_time)


@router.post("/sign-in", dependencies=[PASSWORD_ADMISSION])
async def sign_in(
    body: SignInRequest, context: Context, database: Database, current_time: CurrentTime
) -> SessionResponse:
    # Counted in advance, so that concurrent guesses cannot exceed the limit.
    await consume_rate_limit(context, FAILED_SIGN_IN_LIMIT, body.email)
    user = await authenticate_password(database, body)
    await refund_rate_limit(context, FAILED_SIGN_IN_LIMIT, body.email)
    return await start_session(database, context.settings, user, current_time)


@router.post("/sign-out", status_code=204)
async def sign_out(authentication: CurrentSession, database: Database) -> None:
    await revoke_sessions(database, authentication.user.id, authentication.session_id)


@router.post("/codes", status_code=204)
async def request_code(body: CodeRequest, mail_requester: CurrentMailRequester) -> None:
    """Mail a link and a code to `email`, whether or not it has an account."""
    await mail_requester.request_mail(body.email, ChallengePurpose.SIGN_IN, body.language)


@router.post("/codes/verify")
async def verify_code(
    body: CodeVerificationRequest,
    authentication: OptionalSession,
    context: Context,
    database: Database,
    current_time: CurrentTime,
) -> ProofResponse:
    await consume_code(database, context.settings, body.email, body.code, current_time)
    proof = await prove_email(database, body.email, body, authentication, current_time)
    return await start_proven_session(
        database, context.settings, proof, authentication, current_time
    )


@router.post("/links/verify")
async def verify_link(
    body: LinkVerificationRequest,
    authentication: OptionalSession,
    context: Context,
    database: Database,
    current_time: CurrentTime,
) -> ProofResponse:
    settings = context.settings
    email = await consume_token(database, settings, body.token, SIGN_IN_PURPOSES, current_time)
    proof = await prove_email(database, email, body, authentication, current_time)
    return await start_proven_session(database, settings, proof, authentication, current_time)


@router.post("/identities/verify")
async def verify_identity(
    body: IdentitySignInRequest,
    authentication: OptionalSession,
    context: Context,
    database: Database,
    mail_requester: CurrentMailRequester,
    current_time: CurrentTime,
) -> ProofResponse:
    return await sign_in_identity(
        context, database, body, authentication, mail_requester, current_time
    )


@router.put("/email")
async def change_email(
    body: EmailChangeRequest,
    user: CurrentUser,
    context: Context,
    database: Database,
    mail_requester: CurrentMailRequester,
) -> UserResponse:
    """Replace an unverified address, and mail a link and a code to the new one."""
    await consume_rate_limit(context, EMAIL_CHANGE_LIMIT, user.id)
    await replace_unverified_email(database, user, body.email)
    await mail_requester.request_mail(user.email, ChallengePurpose.VERIFICATION, user.language)
    return await load_user_response(database, user)


@router.put("/password", status_code=204, dependencies=[PASSWORD_ADMISSION])
async def set_password(
    body: PasswordRequest,
    authentication: CurrentSession,
    database: Database,
    current_time: CurrentTime,
) -> None:
    """Requires that this session proved its e-mail address in the last 15 minutes."""
    await replace_password(database, authentication, body.password, current_time)
