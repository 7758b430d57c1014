from contextlib import contextmanager

import pytest
from sqlalchemy import select, text

from tests.support.database import list_rows
from tests.support.factories import UserFactory
from tests.support.orders import bring_online, create_delivered_request, get_balances
from tumako.accounts.models import User
from tumako.core.database import db, run_after_commit
from tumako.core.due_rows import process_each_id
from tumako.core.tasks import run_periodic_tasks
from tumako.presence.models import ShopperPresence


@contextmanager
def reject_notifications(user_id):
    """Make every transaction that notifies `user_id` fail in PostgreSQL."""
    constraint = f"rejected CHECK (user_id <> '{user_id}') NOT VALID"
    db.session.execute(text(f"ALTER TABLE notifications ADD CONSTRAINT {constraint}"))
    db.session.commit()
    try:
        yield
    finally:
        db.session.execute(text("ALTER TABLE notifications DROP CONSTRAINT rejected"))
        db.session.commit()


@pytest.fixture
def shoppers(create_client):
    return [bring_online(create_client()) for _ in range(3)]


def test_failing_user_does_not_block_other_credits(customer, shoppers, clock):
    for shopper in shoppers:
        create_delivered_request(customer, shopper)
    clock.advance(hours=24)

    with reject_notifications(shoppers[1].user_id):
        run_periodic_tasks()

    assert [get_balances(shopper)[1] for shopper in shoppers] == [0, 3_600, 0]


def test_failing_user_does_not_keep_others_online(shoppers, clock):
    clock.advance(minutes=11)

    with reject_notifications(shoppers[1].user_id):
        run_periodic_tasks()

    assert [row.user_id for row in list_rows(ShopperPresence, online=True)] == [shoppers[1].user_id]


def test_next_run_retries_the_failed_row(shopper, clock):
    clock.advance(minutes=11)
    with reject_notifications(shopper.user_id):
        run_periodic_tasks()

    run_periodic_tasks()

    assert list_rows(ShopperPresence, online=True) == []


def test_failed_commit_drops_its_callbacks():
    first_user, second_user = UserFactory.create_batch(2)
    taken_phone = second_user.phone
    committed_ids = []

    def assign_taken_phone(user_id):
        db.session.get_one(User, user_id).phone = taken_phone
        run_after_commit(lambda: committed_ids.append(user_id))

    process_each_id(select(User.id).order_by(User.id != first_user.id), assign_taken_phone)

    assert committed_ids == [second_user.id]
