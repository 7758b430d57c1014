from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.idempotency import make_idempotent
from tumako.core.paging import Page
from tumako.core.schemas import Payload
from tumako.wallet import services, withdrawals
from tumako.wallet.models import WalletTxn
from tumako.wallet.schemas import (
    NewWithdrawalSchema,
    WalletSchema,
    WalletTxnPageSchema,
    WalletTxnQuerySchema,
    WalletTxnSchema,
)

blueprint = create_protected_blueprint("wallet", __name__)


@blueprint.get("/wallet")
@blueprint.output(WalletSchema)
def get_wallet() -> services.Wallet:
    return services.get_wallet(get_caller_id())


@blueprint.get("/wallet/transactions")
@blueprint.input(WalletTxnQuerySchema, location="query")
@blueprint.output(WalletTxnPageSchema)
def list_wallet_transactions(query_data: Payload) -> Page[WalletTxn]:
    return services.list_entries(get_caller_id(), **query_data)


@blueprint.get("/wallet/transactions/<uuid:transaction_id>")
@blueprint.output(WalletTxnSchema)
def get_wallet_transaction(transaction_id: UUID) -> WalletTxn:
    return services.get_entry(get_caller_id(), transaction_id)


@blueprint.post("/wallet/withdrawals")
@blueprint.input(NewWithdrawalSchema)
@blueprint.output(WalletTxnSchema)
@make_idempotent(blueprint, services.get_entry, is_key_required=True, is_refusal_final=True)
def request_withdrawal(json_data: Payload) -> WalletTxn:
    """Reserve the amount and queue its payout. The result arrives later."""
    return withdrawals.request_withdrawal(get_caller_id(), **json_data)
