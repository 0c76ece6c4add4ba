from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 8
# bcrypt ignores input past this length.
MAX_PASSWORD_BYTES = 72

password_context = CryptContext(schemes=["bcrypt"])

# A hash keeps one core busy for about 0.2 s, so a burst of sign-ins must not take every core.
_hashing_limiter = CapacityLimiter(1)


async def hash_password(password: str) -> str:
    password_hash: str = await to_thread.run_sync(
        password_context.hash, password, limiter=_hashing_limiter
    )
    return password_hash


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a hash, passlib checks a dummy one, so timing does not reveal unknown accounts."""
    is_valid: bool = await to_thread.run_sync(
        password_context.verify, password, password_hash, limiter=_hashing_limiter
    )
    return is_valid
