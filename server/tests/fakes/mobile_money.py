import json
from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import cast
from uuid import UUID

from redis import Redis

from tumako.gateways.interfaces import (
    Clock,
    FailureReason,
    TransferOutcome,
    TransferRequest,
    TransferResult,
)

SLOW_TRANSFER_DURATION = timedelta(seconds=45)


class ProviderMode(StrEnum):
    SUCCEED = auto()
    # Pending until SLOW_TRANSFER_DURATION has passed or the mode changes.
    SLOW = auto()
    REFUSE = auto()
    # Pending until the mode changes.
    UNRESPONSIVE = auto()


class FakeMobileMoneyProvider:
    """Keeps its mode and records in Redis, so that the API and the worker see one provider."""

    def __init__(self, redis: Redis, namespace: str, clock: Clock) -> None:
        self._redis = redis
        self._clock = clock
        self._mode_key = f"{namespace}:fake:mobile-money:mode"
        self._transfers_key = f"{namespace}:fake:mobile-money:transfers"
        self._outcomes_key = f"{namespace}:fake:mobile-money:outcomes"

    def get_mode(self) -> ProviderMode:
        return ProviderMode(cast(str, self._redis.get(self._mode_key) or ProviderMode.SUCCEED))

    def set_mode(self, mode: ProviderMode) -> None:
        self._redis.set(self._mode_key, mode)

    def list_amounts(self, direction: str) -> list[int]:
        """Return the amount of each distinct "charge" or "payout" that was requested."""
        records = cast(list[str], self._redis.hvals(self._transfers_key))
        transfers = [json.loads(record) for record in records]
        return [each["amount_ngwee"] for each in transfers if each["direction"] == direction]

    def charge(self, request: TransferRequest) -> TransferResult:
        self._record_transfer("charge", request)
        return self.get_charge_status(request.reference)

    def payout(self, request: TransferRequest) -> TransferResult:
        self._record_transfer("payout", request)
        return self.get_payout_status(request.reference)

    def get_charge_status(self, reference: UUID) -> TransferResult:
        return self._get_result(reference, FailureReason.INSUFFICIENT_FUNDS)

    def get_payout_status(self, reference: UUID) -> TransferResult:
        return self._get_result(reference, FailureReason.NUMBER_NOT_REGISTERED)

    def _record_transfer(self, direction: str, request: TransferRequest) -> None:
        transfer = {
            "direction": direction,
            "amount_ngwee": request.amount_ngwee,
            "requested_at": self._clock.get_now().isoformat(),
        }
        self._redis.hsetnx(self._transfers_key, request.reference.hex, json.dumps(transfer))

    def _get_result(self, reference: UUID, refusal_reason: FailureReason) -> TransferResult:
        outcome = self._resolve_outcome(reference)
        if outcome == TransferOutcome.SUCCESS:
            return TransferResult(outcome, external_ref=f"MP{reference.hex[:10].upper()}")
        if outcome == TransferOutcome.FAILED:
            return TransferResult(outcome, failure_reason=refusal_reason)
        return TransferResult(outcome)

    def _resolve_outcome(self, reference: UUID) -> TransferOutcome:
        """Apply the current mode to a pending transfer. A final outcome never changes."""
        record = cast(str | None, self._redis.hget(self._transfers_key, reference.hex))
        if record is None:
            return TransferOutcome.NOT_FOUND
        age = self._clock.get_now() - datetime.fromisoformat(json.loads(record)["requested_at"])
        mode = self.get_mode()
        if mode == ProviderMode.REFUSE:
            self._redis.hsetnx(self._outcomes_key, reference.hex, TransferOutcome.FAILED)
        elif mode == ProviderMode.SUCCEED or (
            mode == ProviderMode.SLOW and age >= SLOW_TRANSFER_DURATION
        ):
            self._redis.hsetnx(self._outcomes_key, reference.hex, TransferOutcome.SUCCESS)
        outcome = cast(str | None, self._redis.hget(self._outcomes_key, reference.hex))
        return TransferOutcome(outcome or TransferOutcome.PENDING)
