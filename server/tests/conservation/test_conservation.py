"""Random histories in which no ngwee may be lost, created or paid twice.

To cover another feature, subclass `MarketplaceState` in a module of its own and add the class to
`MarketplaceMachine`. CONSERVATION_SEED and CONSERVATION_EXAMPLE_COUNT widen the search.
"""

import os

import hypothesis
from hypothesis.stateful import run_state_machine_as_test

from dev.provisioning import delete_redis_keys
from tests.conservation.deletion_rules import DeletionRules
from tests.conservation.dispute_rules import DisputeRules
from tests.conservation.provider_rules import ProviderRules
from tests.conservation.referral_rules import ReferralRules
from tests.conservation.request_rules import RequestRules
from tests.conservation.withdrawal_rules import WithdrawalRules
from tests.fakes.faulty_provider import FakeFaultyProvider
from tests.support.database import delete_all_rows, list_rows
from tumako.accounts.models import User
from tumako.disputes.models import DisputeDeduction
from tumako.gateways.interfaces import ProviderName
from tumako.wallet.models import WalletTxn

SEED = int(os.environ.get("CONSERVATION_SEED", "260"))
EXAMPLE_COUNT = int(os.environ.get("CONSERVATION_EXAMPLE_COUNT", "15"))
# The first example draws the first value of every strategy, with which the `initialize` rules
# reach all of these whatever the seed.
REQUIRED_STATES = {
    "shopping_earning",
    "delivery_earning",
    "sale",
    "commission",
    "unspent_cap",
    "order_refund",
    "dispute_refund",
    "dispute_deduction",
    "withdrawal",
    "deleted_user",
}


class MarketplaceMachine(
    DeletionRules,
    DisputeRules,
    ReferralRules,
    RequestRules,
    WithdrawalRules,
    ProviderRules,
):
    pass


def list_reached_states():
    states = {entry.reason for entry in list_rows(WalletTxn)}
    states |= {"dispute_deduction" for _ in list_rows(DisputeDeduction)}
    return states | {"deleted_user" for _ in list_rows(User, phone=None)}


def test_money_is_conserved_at_every_step(create_client, settings, gateways, clock, monkeypatch):
    reached_states = set()

    @hypothesis.seed(SEED)
    def create_machine():
        reached_states.update(list_reached_states())
        delete_all_rows()
        delete_redis_keys(settings)
        clock.reset()
        provider = FakeFaultyProvider()
        for name in ProviderName:
            monkeypatch.setitem(gateways.mobile_money, name, provider)
        return MarketplaceMachine(create_client, provider)

    run_state_machine_as_test(
        create_machine,
        settings=hypothesis.settings(
            max_examples=EXAMPLE_COUNT,
            stateful_step_count=25,
            # Shrinking would replay the history against PostgreSQL for minutes.
            phases=[hypothesis.Phase.generate],
            report_multiple_bugs=False,
            deadline=None,
            database=None,
            suppress_health_check=list(hypothesis.HealthCheck),
        ),
    )

    assert REQUIRED_STATES - reached_states - list_reached_states() == set()
