from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.core.paging import Page
from tumako.core.schemas import Payload
from tumako.wallet import services
from tumako.wallet.models import WalletTxn
from tumako.wallet.schemas import WalletSchema, WalletTxnPageSchema, WalletTxnQuerySchema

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
