"""Approves the test shoppers and the test courier."""

from dev.approvals import approve_earner
from dev.seed.accounts import COURIER_PHONE, SECOND_SHOPPER_PHONE, SHOPPER_PHONE, get_account
from tumako.accounts.services import record_location_consent
from tumako.verification.models import ApplicationPurpose

EARNERS = [
    (SHOPPER_PHONE, ApplicationPurpose.SHOPPER),
    (SECOND_SHOPPER_PHONE, ApplicationPurpose.SHOPPER),
    (COURIER_PHONE, ApplicationPurpose.COURIER),
]


def seed_earners() -> None:
    for phone, purpose in EARNERS:
        user = get_account(phone)
        approve_earner(user.id, purpose)
        record_location_consent(user.id)
