from datetime import timedelta

from sqlalchemy import delete

from tumako.accounts.models import IdempotencyRecord, SignInChallenge, SocketConnection, UserSession
from tumako.accounts.sessions import disconnect_sockets, end_sessions
from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.tasks import register_periodic_task

# An expired challenge still carries its number's count of wrong attempts.
CHALLENGE_RETENTION = timedelta(days=1)
# A crashed process leaves its rows behind. A live socket of this age simply reconnects.
MAX_SOCKET_AGE = timedelta(days=2)


@register_periodic_task(timedelta(minutes=10))
def delete_expired_credentials() -> None:
    now = get_now()
    session_cutoff = now - get_settings().session_lifetime
    db.session.execute(
        delete(SignInChallenge).where(SignInChallenge.expires_at < now - CHALLENGE_RETENTION)
    )
    db.session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < session_cutoff)
    )
    end_sessions(UserSession.last_used_at < session_cutoff)
    is_socket_expired = SocketConnection.connected_at < now - MAX_SOCKET_AGE
    disconnect_sockets(is_socket_expired)
    db.session.execute(delete(SocketConnection).where(is_socket_expired))


@register_periodic_task(timedelta(seconds=15))
def retry_lost_disconnects() -> None:
    """Close the sockets of sessions that ended in a process that could not reach Redis."""
    disconnect_sockets(SocketConnection.session_id.is_(None))
