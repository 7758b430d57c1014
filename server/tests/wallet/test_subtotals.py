from sqlalchemy import select, update

from tests.support.money import create_withdrawal, fund_wallet
from tests.support.orders import create_delivered_request, get_balances
from tumako.core.database import db
from tumako.core.tasks import run_periodic_tasks
from tumako.orders.ledger import list_mismatches
from tumako.wallet.models import WalletSubtotal


def test_subtotal_counts_each_entry_once(customer):
    fund_wallet(customer, 10_000)
    run_periodic_tasks()
    fund_wallet(customer, 20_000)

    run_periodic_tasks()
    run_periodic_tasks()

    assert db.session.scalars(select(WalletSubtotal.amount_ngwee)).all() == [30_000]


def test_balance_combines_the_subtotal_with_later_entries(customer):
    fund_wallet(customer, 10_000)
    run_periodic_tasks()

    fund_wallet(customer, 20_000)
    create_withdrawal(customer, 5_000)

    assert get_balances(customer) == (25_000, 0)


def test_pending_credit_stays_pending(customer, shopper):
    create_delivered_request(customer, shopper)
    expected_balances = get_balances(shopper)

    run_periodic_tasks()

    assert get_balances(shopper) == expected_balances


def test_ledger_check_reports_a_wrong_subtotal(customer):
    fund_wallet(customer, 10_000)
    run_periodic_tasks()

    db.session.execute(update(WalletSubtotal).values(amount_ngwee=10_001))

    assert [mismatch.subject_id for mismatch in list_mismatches()] == [customer.user_id]
    db.session.rollback()
