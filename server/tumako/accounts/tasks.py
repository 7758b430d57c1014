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
    disconnect_sockets(SocketConnection.connected_at < now - MAX_SOCKET_AGE)
