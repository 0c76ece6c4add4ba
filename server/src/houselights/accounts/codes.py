"""Single-use codes that prove access to an e-mail address, in a link or typed."""

import hmac
import secrets
from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import urlencode, urlsplit

import structlog
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.errors import EmailUnavailableError, InvalidCodeError
from houselights.accounts.models import SignInCode
from houselights.adapters.email import EmailDeliveryError
from houselights.context import AppContext
from houselights.core.rate_limits import RateLimit, enforce_rate_limit, refund_rate_limit_hit
from houselights.core.settings import Settings
from houselights.core.templating import render_template

# Without 0, 1, I, L and O, which are easy to misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPTS = 5

CODES_PER_EMAIL_LIMIT = RateLimit("codes_per_email", max_hits=5, window=timedelta(minutes=15))
# Everyone at a venue can share one IP address.
CODES_PER_IP_LIMIT = RateLimit("codes_per_ip", max_hits=10_000, window=timedelta(minutes=15))

logger = structlog.get_logger()


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def hash_code(settings: Settings, email: str, code: str) -> bytes:
    """The hash is keyed, because a code is short enough to recover from a plain hash."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign_in_code:{email}:{code}".encode(), "sha256")


def build_sign_in_url(base_url: str, email: str, code: str) -> str:
    return f"{base_url}sign-in?{urlencode({'email': email, 'code': code})}"


def build_code_email(settings: Settings, email: str, code: str, now: datetime) -> EmailMessage:
    values = {
        "code": code,
        "link": build_sign_in_url(f"{settings.public_url}/", email, code),
        "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1),
    }
    message = EmailMessage()
    message["From"] = settings.email_from
    message["To"] = email
    message["Subject"] = f"{code} is your Houselights code"
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    # 7bit keeps the link on one line; the default encoding would wrap it.
    message.set_content(render_template("accounts/templates/code_email.txt", **values), cte="7bit")
    message.add_alternative(
        render_template("accounts/templates/code_email.html", **values), subtype="html", cte="7bit"
    )
    return message


async def send_code(context: AppContext, email: str, ip_address: str) -> None:
    """E-mail a new code, whether or not the address has an account.

    A failed delivery keeps the previous code valid and does not count against the address.
    """
    now = context.adapters.clock.now()
    async with context.database.transaction() as db_session:
        await enforce_rate_limit(db_session, CODES_PER_EMAIL_LIMIT, email, now)
        await enforce_rate_limit(db_session, CODES_PER_IP_LIMIT, ip_address, now)

    code = generate_code()
    try:
        await context.adapters.email_sender.send_message(
            build_code_email(context.settings, email, code, now)
        )
    except EmailDeliveryError as error:
        logger.error("email_delivery_failed", error=str(error))
        async with context.database.transaction() as db_session:
            await refund_rate_limit_hit(db_session, CODES_PER_EMAIL_LIMIT, email)
        raise EmailUnavailableError from error

    values = {
        "code_hash": hash_code(context.settings, email, code),
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    async with context.database.transaction() as db_session:
        await db_session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )


async def check_code(context: AppContext, email: str, code: str) -> None:
    """Count an attempt in its own transaction, which a wrong code does not roll back."""
    async with context.database.transaction() as db_session:
        code_hash = await db_session.scalar(
            update(SignInCode)
            .where(
                SignInCode.email == email,
                SignInCode.attempt_count < MAX_CODE_ATTEMPTS,
                SignInCode.expires_at > context.adapters.clock.now(),
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode.code_hash)
        )
    if code_hash is None or not hmac.compare_digest(
        code_hash, hash_code(context.settings, email, code)
    ):
        raise InvalidCodeError


async def consume_code(db_session: AsyncSession, settings: Settings, email: str, code: str) -> None:
    """Use up a code that passed `check_code`. Of concurrent calls, only one succeeds."""
    deleted_email = await db_session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == hash_code(settings, email, code))
        .returning(SignInCode.email)
    )
    if deleted_email is None:
        raise InvalidCodeError


async def delete_expired_codes(db_session: AsyncSession, now: datetime) -> None:
    await db_session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
