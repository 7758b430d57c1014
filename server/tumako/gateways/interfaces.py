"""The outside systems that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current time in UTC."""


class SmsDeliveryError(Exception):
    """The SMS gateway did not accept the message."""


class SmsGateway(Protocol):
    def send(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise `SmsDeliveryError`."""


class PushDeliveryError(Exception):
    """The push gateway did not accept the notification."""


class PushGateway(Protocol):
    def register(self, user_id: UUID, token: str) -> None:
        """Route the user's notifications to the device that `token` identifies."""

    def send(self, user_id: UUID, payload: Mapping[str, object]) -> None:
        """Send `payload` to every registered device of the user, or raise `PushDeliveryError`."""


class ProviderName(StrEnum):
    MTN = auto()
    AIRTEL = auto()


class TransferOutcome(StrEnum):
    PENDING = auto()
    SUCCESS = auto()
    FAILED = auto()
    # Status queries only: the provider has no record of the reference.
    NOT_FOUND = auto()


class FailureReason(StrEnum):
    INSUFFICIENT_FUNDS = auto()
    DECLINED = auto()
    PROMPT_EXPIRED = auto()
    NUMBER_NOT_REGISTERED = auto()
    LIMIT_EXCEEDED = auto()
    PROVIDER_ERROR = auto()


@dataclass(frozen=True)
class TransferRequest:
    reference: UUID
    phone: str
    amount_ngwee: int


@dataclass(frozen=True)
class TransferResult:
    outcome: TransferOutcome
    external_ref: str | None = None
    failure_reason: FailureReason | None = None


class MobileMoneyProvider(Protocol):
    """A timeout or an unrecognised response is `PENDING`, never `FAILED` and never raised."""

    def charge(self, request: TransferRequest) -> TransferResult: ...

    def payout(self, request: TransferRequest) -> TransferResult: ...

    def get_charge_status(self, reference: UUID) -> TransferResult: ...

    def get_payout_status(self, reference: UUID) -> TransferResult: ...


@dataclass(frozen=True)
class Gateways:
    clock: Clock
    sms: SmsGateway
    push: PushGateway
    mobile_money: Mapping[ProviderName, MobileMoneyProvider]
