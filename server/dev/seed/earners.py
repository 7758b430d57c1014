"""Approves the test shoppers and the test courier."""

from datetime import date, timedelta

from dev.seed.accounts import COURIER_PHONE, SECOND_SHOPPER_PHONE, SHOPPER_PHONE, get_account
from dev.seed.support import advance_clock
from dev.seed.verification import MAN_ASSET, WOMAN_ASSET, build_identity, submit_sample_application
from tumako.accounts.models import Role
from tumako.accounts.services import record_location_consent
from tumako.verification.approvals import approve_application

EARNERS = [
    (SHOPPER_PHONE, Role.SHOPPER, date(1997, 6, 14), "347810/11/1", MAN_ASSET),
    (SECOND_SHOPPER_PHONE, Role.SHOPPER, date(2000, 2, 9), "412956/74/1", WOMAN_ASSET),
    (COURIER_PHONE, Role.COURIER, date(1993, 10, 22), "268403/52/1", MAN_ASSET),
]


def seed_earners() -> None:
    for phone, role, dob, nrc_number, portrait_asset in EARNERS:
        user = get_account(phone)
        identity = build_identity(user, dob, nrc_number, portrait_asset)
        application = submit_sample_application(user, role, identity)
        advance_clock(timedelta(hours=5))
        approve_application(application)
        record_location_consent(user.id)
