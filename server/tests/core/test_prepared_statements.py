from uuid import uuid4

import pytest
from sqlalchemy import select, text

from tumako.accounts.models import User
from tumako.core.database import db

SELECT_PREPARED_STATEMENTS = text("SELECT statement FROM pg_prepared_statements")


@pytest.mark.parametrize(("options", "is_prepared"), [({}, False), ({"prepare": True}, True)])
def test_repeated_select_is_prepared_only_on_request(options, is_prepared):
    query = f"SELECT {is_prepared}"
    for _ in range(20):
        db.session.execute(text(query).execution_options(**options))

    assert (query in db.session.scalars(SELECT_PREPARED_STATEMENTS).all()) == is_prepared


@pytest.mark.parametrize(
    ("conditions", "is_prepared"),
    [
        ({"id": uuid4()}, True),
        ({"id": uuid4(), "name": "Mwila"}, False),
        ({}, False),
    ],
)
def test_lookup_is_prepared_if_every_parameter_is_an_id(conditions, is_prepared):
    label = f"label_{uuid4().hex}"

    db.session.execute(select(User.name.label(label)).filter_by(**conditions))

    statements = db.session.scalars(SELECT_PREPARED_STATEMENTS).all()
    assert any(label in statement for statement in statements) == is_prepared
