"""An in-process mobile money provider whose faults a test controls."""

from dataclasses import dataclass
from enum import Enum, auto

from tumako.core.database import db
from tumako.gateways.interfaces import (
    FailureReason,
    TransferOutcome,
    TransferRequest,
    TransferResult,
)


class Fault(Enum):
    # The next five affect sends.
    TIMEOUT_BEFORE_RECORDING = auto()
    TIMEOUT_AFTER_RECORDING = auto()
    CRASH_BEFORE_CALL = auto()
    CRASH_AFTER_CALL = auto()
    REFUSAL_WITHOUT_RECORD = auto()
    # The next two affect status queries.
    STATUS_TIMEOUT = auto()
    STATUS_NOT_INDEXED = auto()


class SimulatedCrashError(Exception):
    """Ends a task in the way that the death of its process would."""


@dataclass
class TransferRecord:
    request: TransferRequest
    outcome: TransferOutcome


class FakeFaultyProvider:
    def __init__(self):
        self.faults = set()
        # The outcome of each transfer that is recorded from now on.
        self.outcome = TransferOutcome.SUCCESS
        self.failure_reason = FailureReason.DECLINED
        self.records = {}
        # Unlike `sent_requests`, this includes the calls that crashed before they were sent.
        self.attempted_references = []
        self.sent_requests = []
        self.query_count = 0
        self.was_called_in_transaction = False
        # Each runs once, after a call has computed its result and before it returns.
        self.call_hooks = []

    def complete_pending(self, outcome):
        for record in self.records.values():
            if record.outcome == TransferOutcome.PENDING:
                record.outcome = outcome

    def overwrite_outcomes(self, outcome):
        for record in self.records.values():
            record.outcome = outcome

    def list_transferred_amounts(self):
        records = self.records.values()
        return [each.request.amount_ngwee for each in records if each.outcome == "success"]

    def send_transfer(self, request):
        self.attempted_references.append(request.reference)
        if Fault.CRASH_BEFORE_CALL in self.faults:
            raise SimulatedCrashError
        self.sent_requests.append(request)
        if Fault.TIMEOUT_BEFORE_RECORDING in self.faults:
            return self._build_result(TransferOutcome.PENDING)
        if Fault.REFUSAL_WITHOUT_RECORD in self.faults:
            return self._build_result(TransferOutcome.FAILED)
        record = self.records.setdefault(request.reference, TransferRecord(request, self.outcome))
        if Fault.CRASH_AFTER_CALL in self.faults:
            raise SimulatedCrashError
        if Fault.TIMEOUT_AFTER_RECORDING in self.faults:
            return self._build_result(TransferOutcome.PENDING)
        return self._build_result(record.outcome)

    def get_status(self, reference):
        self.query_count += 1
        if Fault.STATUS_TIMEOUT in self.faults:
            return self._build_result(TransferOutcome.PENDING)
        if Fault.STATUS_NOT_INDEXED in self.faults or reference not in self.records:
            return self._build_result(TransferOutcome.NOT_FOUND)
        return self._build_result(self.records[reference].outcome)

    charge = payout = send_transfer
    get_charge_status = get_payout_status = get_status

    def _build_result(self, outcome):
        self.was_called_in_transaction |= db.session().in_transaction()
        while self.call_hooks:
            self.call_hooks.pop(0)()
        if outcome == TransferOutcome.SUCCESS:
            return TransferResult(outcome, external_ref="MP240108")
        if outcome == TransferOutcome.FAILED:
            return TransferResult(outcome, failure_reason=self.failure_reason)
        return TransferResult(outcome)
