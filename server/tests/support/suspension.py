from tests.support.client import run_concurrently
from tumako.account_closure import deletion
from tumako.accounts.services import lock_user


def suspend_during_deletion_request(console, monkeypatch):
    """Commit a suspension just before the next deletion request locks its user."""

    def suspend_and_lock_user(user_id):
        monkeypatch.setattr(deletion, "lock_user", lock_user)
        run_concurrently([lambda: console.post(f"/users/{user_id}/suspend", note="Fraud")])
        return lock_user(user_id)

    monkeypatch.setattr(deletion, "lock_user", suspend_and_lock_user)
