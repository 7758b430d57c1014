import pytest
from sqlalchemy import text

from tumako.core.database import db

SELECT_PREPARED_STATEMENTS = text("SELECT statement FROM pg_prepared_statements")


@pytest.mark.parametrize(("options", "is_prepared"), [({}, False), ({"prepare": True}, True)])
def test_repeated_select_is_prepared_only_on_request(options, is_prepared):
    query = f"SELECT {is_prepared}"
    for _ in range(20):
        db.session.execute(text(query).execution_options(**options))

    assert (query in db.session.scalars(SELECT_PREPARED_STATEMENTS).all()) == is_prepared
