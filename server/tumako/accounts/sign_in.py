"""Sign-in with a one-time SMS code."""

import math
from datetime import datetime

import bcrypt
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tumako.accounts.models import SignInChallenge, User
from tumako.accounts.services import ensure_not_suspended
from tumako.core.codes import generate_code
from tumako.core.context import get_gateways, get_now, get_settings, run_blocking
from tumako.core.database import commit_transaction, db
from tumako.core.errors import InvalidInputError, RateLimitError, UnavailableError
from tumako.core.queries import insert_row, lock_row
from tumako.gateways.interfaces import SmsDeliveryError


class CodeExpiredError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("code_expired", "phone has no unused, unexpired code", field="code")


def send_sign_in_code(phone: str) -> None:
    """Replace the number's code. Its count of wrong attempts is kept."""
    settings = get_settings()
    code = generate_code(6)
    salt = bcrypt.gensalt(settings.bcrypt_rounds)
    values = {
        "code_hash": run_blocking(lambda: bcrypt.hashpw(code.encode(), salt)),
        "expires_at": get_now() + settings.sign_in_code_lifetime,
    }
    locked_until = db.session.scalar(
        insert(SignInChallenge)
        .values(phone=phone, **values)
        .on_conflict_do_update(index_elements=[SignInChallenge.phone], set_=values)
        .returning(SignInChallenge.locked_until)
    )
    ensure_not_locked(locked_until)
    commit_transaction()
    # Sent in the request, so that the code never passes through the task queue.
    try:
        get_gateways().sms.send(phone, f"{code} is your Tumako code. Do not share it with anyone.")
    except SmsDeliveryError as error:
        raise UnavailableError("sms_unavailable", "The SMS gateway refused the code") from error


def verify_sign_in_code(phone: str, code: str) -> User:
    """Consume the code and return the number's user, creating one on the first sign-in."""
    consume_sign_in_code(phone, code)
    user = db.session.scalar(
        select(User).where(User.phone == phone).with_for_update(key_share=True)
    ) or insert_row(User(phone=phone))
    ensure_not_suspended(user)
    return user


def consume_sign_in_code(phone: str, code: str) -> None:
    challenge = record_attempt(phone)
    code_hash = challenge.code_hash
    if not run_blocking(lambda: bcrypt.checkpw(code.encode(), code_hash)):
        ensure_not_locked(challenge.locked_until)
        raise InvalidInputError(
            "wrong_code",
            "code does not match the one sent to phone",
            field="code",
            remaining_attempt_count=get_settings().sign_in_max_attempts - challenge.attempt_count,
        )
    consumed_phone = db.session.scalar(
        delete(SignInChallenge)
        .where(SignInChallenge.phone == phone, SignInChallenge.code_hash == code_hash)
        .returning(SignInChallenge.phone)
    )
    if consumed_phone is None:
        raise CodeExpiredError


def record_attempt(phone: str) -> SignInChallenge:
    """Commit the attempt before the slow comparison, so that concurrent guesses all count."""
    settings = get_settings()
    challenge = lock_row(SignInChallenge, phone)
    if challenge is None:
        raise CodeExpiredError
    ensure_not_locked(challenge.locked_until)
    if challenge.expires_at <= get_now():
        raise CodeExpiredError
    challenge.attempt_count += 1
    if challenge.attempt_count >= settings.sign_in_max_attempts:
        challenge.attempt_count = 0
        challenge.locked_until = get_now() + settings.sign_in_lockout
    commit_transaction()
    return challenge


def ensure_not_locked(locked_until: datetime | None) -> None:
    now = get_now()
    if locked_until and locked_until > now:
        raise RateLimitError(
            "phone_locked",
            f"phone is locked until {locked_until.isoformat()} after too many wrong codes",
            retry_after_seconds=math.ceil((locked_until - now).total_seconds()),
        )
