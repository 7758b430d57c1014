from collections import Counter

from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, rule

from tests.conservation.base import (
    INDEXES,
    NORMAL_BEHAVIOUR,
    PROVIDER_BEHAVIOURS,
    MarketplaceState,
    expect_status,
    select_item,
)
from tests.support.database import list_rows
from tests.support.money import fund_wallet, post_withdrawal
from tests.support.orders import get_balances
from tumako.core.local_time import LUSAKA
from tumako.payments.models import TransferStatus, Withdrawal


class WithdrawalRules(MarketplaceState):
    @initialize(
        amounts_ngwee=st.sampled_from([[20_000], [7_001], [300_000, 300_000]]),
        behaviour=PROVIDER_BEHAVIOURS,
    )
    def start_first_withdrawal(self, amounts_ngwee, behaviour):
        self.set_provider_behaviour(NORMAL_BEHAVIOUR)
        for amount_ngwee in amounts_ngwee:
            fund_wallet(self.customer, amount_ngwee)
        self.withdraw_funds(index=0, balance_percent=50, behaviour=behaviour)

    @rule(
        index=INDEXES,
        balance_percent=st.sampled_from([50, 20, 80, 100, 101]),
        behaviour=PROVIDER_BEHAVIOURS,
    )
    def withdraw_funds(self, index, balance_percent, behaviour):
        self.set_provider_behaviour(behaviour)
        balances = [(client, get_balances(client)[0]) for client in self.clients]
        if funded_clients := [(client, balance) for client, balance in balances if balance >= 100]:
            client, balance_ngwee = select_item(funded_clients, index)
            expect_status(
                post_withdrawal(client, balance_ngwee * balance_percent // 100),
                "withdrawal_below_minimum",
                "withdrawal_exceeds_balance",
                "withdrawal_exceeds_daily_limit",
                "withdrawals_blocked",
            )

    @invariant()
    def check_daily_limit(self):
        totals = Counter()
        for withdrawal in list_rows(Withdrawal, contradicted_at=None):
            if withdrawal.status != TransferStatus.FAILED:
                day = withdrawal.created_at.astimezone(LUSAKA).date()
                totals[withdrawal.user_id, day] += withdrawal.amount_ngwee
        assert max(totals.values(), default=0) <= 500_000
