"""Sample data, made through the service functions so that its ledger balances."""

from datetime import timedelta

from dev.routes import get_adjustable_clock
from dev.seed.accounts import seed_accounts
from dev.seed.addresses import seed_addresses
from dev.seed.catalogue import seed_catalogue
from dev.seed.catalogue_orders import seed_catalogue_orders
from dev.seed.chat import seed_chats
from dev.seed.disputes import seed_disputes
from dev.seed.earners import seed_earners
from dev.seed.referrals import seed_referrals
from dev.seed.reviews import seed_reviews
from dev.seed.shopping_requests import seed_shopping_requests
from dev.seed.support import rewind_clock
from dev.seed.verification import seed_verification
from dev.seed.wallets import seed_wallets
from tumako.core.database import discard_after_commit_callbacks, run_in_transaction

SEED_STEPS = [
    seed_accounts,
    seed_verification,
    seed_addresses,
    seed_catalogue,
    seed_earners,
    seed_catalogue_orders,
    seed_referrals,
    seed_shopping_requests,
    seed_reviews,
    seed_disputes,
    seed_chats,
    # Keep this step last.
    seed_wallets,
]


def seed_database() -> None:
    """Seed in one transaction, so that an interrupted run leaves an empty database."""
    try:
        with run_in_transaction():
            for seed_step in SEED_STEPS:
                rewind_clock(timedelta(days=65))
                seed_step()
            # Nobody is connected, and the steps have already run their own tasks.
            discard_after_commit_callbacks()
    finally:
        get_adjustable_clock().set_offset(timedelta())
