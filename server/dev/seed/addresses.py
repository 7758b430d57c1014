from dev.seed.accounts import (
    CUSTOMER_PHONE,
    LOW_BALANCE_PHONE,
    SECOND_CUSTOMER_PHONE,
    get_account,
)
from tumako.addresses.services import save_address

ADDRESSES = [
    (CUSTOMER_PHONE, "Home", "Plot 1234, Chilimbulu Road, opposite the clinic", -15.4350, 28.3087),
    (CUSTOMER_PHONE, "Work", "Independence Avenue, second floor, at reception", -15.4262, 28.2921),
    (LOW_BALANCE_PHONE, "Home", "House 18, Burma Road, green gate", -15.4318, 28.3042),
    (SECOND_CUSTOMER_PHONE, "Home", "Flat 6, Muramba Road, behind the market", -15.4471, 28.3322),
]


def seed_addresses() -> None:
    for phone, label, address, lat, lng in ADDRESSES:
        user_id = get_account(phone).id
        save_address(user_id, label.lower(), label=label, address=address, lat=lat, lng=lng)
