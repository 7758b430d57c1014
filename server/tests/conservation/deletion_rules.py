"""Users who ask for deletion while their money is still moving."""

from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, rule

from tests.conservation.base import PROVIDER_BEHAVIOURS, MarketplaceState, expect_status
from tests.support.client import expect_success
from tests.support.database import get_row, list_rows
from tests.support.money import post_withdrawal
from tests.support.orders import MOBILE_MONEY, create_posted_request, get_balances, run_action
from tumako.account_closure.deletion import complete_deletion
from tumako.accounts.models import User
from tumako.core.database import run_in_transaction
from tumako.orders.models import Order
from tumako.wallet.services import get_wallet

REMAINDERS_NGWEE = st.sampled_from([1_500, 0, 1, 1_999, 2_000])


class DeletionRules(MarketplaceState):
    def __init__(self, *arguments):
        super().__init__(*arguments)
        # Separate from `clients`, because the other rules expect their sessions to stay valid.
        self.deletion_clients = []

    @initialize(behaviour=PROVIDER_BEHAVIOURS, remainder_ngwee=REMAINDERS_NGWEE)
    def request_first_deletion(self, behaviour, remainder_ngwee):
        self.request_deletion(behaviour, remainder_ngwee)

    @rule(behaviour=PROVIDER_BEHAVIOURS, remainder_ngwee=REMAINDERS_NGWEE)
    def request_deletion(self, behaviour, remainder_ngwee):
        client = self.create_client()
        self.deletion_clients.append(client)
        self.set_provider_behaviour(behaviour)
        run_action(client, create_posted_request(client), "cancel")
        expect_success(client.put("/me/deletion"))
        self.empty_closing_wallets(behaviour, remainder_ngwee)

    @rule(behaviour=PROVIDER_BEHAVIOURS, remainder_ngwee=REMAINDERS_NGWEE)
    def empty_closing_wallets(self, behaviour, remainder_ngwee):
        self.set_provider_behaviour(behaviour)
        for client in self.deletion_clients:
            if get_row(User, id=client.user_id).is_deleted:
                continue
            if (amount_ngwee := get_balances(client)[0] - remainder_ngwee) >= 2_000:
                expect_status(post_withdrawal(client, amount_ngwee), "withdrawals_blocked")
            response = client.post("/me/deletion/closing-payout", MOBILE_MONEY)
            expect_status(response, "closing_payout_not_allowed")
            with run_in_transaction():
                complete_deletion(client.user_id)

    @invariant()
    def check_deleted_users_hold_nothing(self):
        for user in list_rows(User, phone=None):
            wallet = get_wallet(user.id)
            assert (wallet.available_ngwee, wallet.pending_ngwee) == (0, 0)
            assert self.list_transfers(user_id=user.id, status="pending") == []
            assert list_rows(Order, customer_id=user.id, closed_at=None) == []
