from pydantic import HttpUrl
from pydantic_settings import BaseSettings


class InvitationSettings(BaseSettings):
    # The invitation page links to each store listing that is set.
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
