from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from tumako.core.database import Base


class LedgerCheck(Base):
    """A day in Lusaka on which the nightly ledger check has run to its end."""

    __tablename__ = "ledger_checks"

    day: Mapped[date] = mapped_column(primary_key=True)
