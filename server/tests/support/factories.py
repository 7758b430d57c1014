import factory
from factory.alchemy import SQLAlchemyModelFactory

from tumako.accounts.models import Role, User
from tumako.core.database import db


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(BaseFactory):
    class Meta:
        model = User

    phone = factory.Sequence(lambda index: f"+260972{index:06}")
    name = "Chanda Mwansa"
    last_role = Role.CUSTOMER
    roles = factory.LazyAttribute(lambda user: [user.last_role])
