from openai import AsyncOpenAI

# The SDK refuses an empty key and would otherwise read OPENAI_API_KEY from the environment,
# sending it to whichever server is configured. Servers without authentication ignore the value.
_PLACEHOLDER_API_KEY = "none"


def create_openai_client(base_url: str, api_key: str | None, max_retries: int) -> AsyncOpenAI:
    """Create a client without timeouts: callers bound each whole call, retries included."""
    return AsyncOpenAI(
        base_url=base_url,
        api_key=api_key or _PLACEHOLDER_API_KEY,
        max_retries=max_retries,
        timeout=None,
    )
