"""The rate limits of the account routes."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from fastapi import Request

from dayleaf.dependencies import Context
from dayleaf.rate_limits.service import RateLimit, consume_rate_limit

FAILED_SIGN_IN_LIMIT = RateLimit("failed_sign_in", 10, timedelta(minutes=15))
MAIL_LIMIT = RateLimit("mail", 5, timedelta(hours=1))
EMAIL_CHANGE_LIMIT = RateLimit("email_change", 5, timedelta(hours=1))
CLIENT_LIMIT = RateLimit("auth_request", 300, timedelta(minutes=1))


def get_client_key(host: str) -> str:
    """One IPv6 subscriber controls a whole /64 network, so that is what is counted."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))
    return host


async def limit_client_requests(request: Request, context: Context) -> None:
    host = request.client.host if request.client else ""
    await consume_rate_limit(context, CLIENT_LIMIT, get_client_key(host))
