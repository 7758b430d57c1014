"""The test logins. dev/README.md in the repository root lists them."""

from sqlalchemy import select

from tumako.accounts.models import Role, User
from tumako.accounts.services import update_user
from tumako.core.database import db
from tumako.core.queries import insert_row

CUSTOMER_PHONE = "+260971000001"
SHOPPER_PHONE = "+260961000002"
VENDOR_PHONE = "+260971000003"
PROMOTER_PHONE = "+260961000004"
COURIER_PHONE = "+260971000005"
LOW_BALANCE_PHONE = "+260961000006"
SECOND_CUSTOMER_PHONE = "+260971000007"
SECOND_SHOPPER_PHONE = "+260961000008"

ACCOUNTS = [
    (CUSTOMER_PHONE, "Chanda Mwansa", Role.CUSTOMER),
    (SHOPPER_PHONE, "Mutale Banda", Role.SHOPPER),
    (VENDOR_PHONE, "Grace Phiri", Role.VENDOR),
    (PROMOTER_PHONE, "Natasha Zulu", Role.PROMOTER),
    (COURIER_PHONE, "Joseph Tembo", Role.COURIER),
    (LOW_BALANCE_PHONE, "Bwalya Mulenga", Role.CUSTOMER),
    (SECOND_CUSTOMER_PHONE, "Thandiwe Phiri", Role.CUSTOMER),
    (SECOND_SHOPPER_PHONE, "Luyando Moonga", Role.SHOPPER),
]


def seed_accounts() -> None:
    for phone, name, role in ACCOUNTS:
        create_account(phone, name, role)


def create_account(phone: str, name: str, role: Role) -> User:
    return update_user(insert_row(User(phone=phone)).id, name, role)


def get_account(phone: str) -> User:
    return db.session.scalars(select(User).filter_by(phone=phone)).one()
