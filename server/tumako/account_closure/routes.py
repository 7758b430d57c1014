from tumako.account_closure import deletion
from tumako.account_closure.schemas import ClosingPayoutSchema, DeletionStateSchema
from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.idempotency import make_idempotent
from tumako.accounts.models import User
from tumako.core.schemas import Payload

blueprint = create_protected_blueprint("deletion", __name__)


@blueprint.get("/me/deletion")
@blueprint.output(DeletionStateSchema)
def get_deletion_state() -> deletion.DeletionState:
    """List what blocks the deletion of the caller's data, whether or not they have requested it."""
    return deletion.get_deletion_state(get_caller_id())


@blueprint.put("/me/deletion")
@blueprint.output(DeletionStateSchema)
def request_deletion() -> deletion.DeletionState:
    """Request deletion. The worker erases the account as soon as nothing blocks it."""
    return deletion.get_deletion_state(deletion.request_own_deletion(get_caller_id()).id)


@blueprint.delete("/me/deletion")
@blueprint.output(DeletionStateSchema)
def cancel_deletion() -> deletion.DeletionState:
    return deletion.get_deletion_state(deletion.cancel_deletion(get_caller_id()).id)


@blueprint.post("/me/deletion/closing-payout")
@blueprint.input(ClosingPayoutSchema)
@blueprint.output(DeletionStateSchema)
@make_idempotent(
    blueprint,
    lambda caller_id, _: deletion.get_deletion_state(caller_id),
    is_key_required=True,
    is_refusal_final=True,
)
def confirm_closing_payout(json_data: Payload) -> User:
    """Pay out a balance below the withdrawal minimum. Unless it fails, the request is final."""
    return deletion.confirm_closing_payout(get_caller_id(), **json_data)
