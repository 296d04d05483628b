import secrets

# Omits the look-alike characters 0, O, 1, I and L.
FRIEND_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
FRIEND_CODE_LENGTH = 8


def generate_friend_code() -> str:
    return "".join(secrets.choice(FRIEND_CODE_ALPHABET) for _ in range(FRIEND_CODE_LENGTH))
