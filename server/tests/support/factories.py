import factory
from factory.alchemy import SQLAlchemyModelFactory
from werkzeug.security import generate_password_hash

from tests.support.console import ADMIN_EMAIL, ADMIN_PASSWORD
from tumako.accounts.models import Role, User
from tumako.admin.models import Admin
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


class AdminFactory(BaseFactory):
    class Meta:
        model = Admin

    email = ADMIN_EMAIL
    name = "Misozi Daka"
    # One iteration, because checking a production hash costs more than a typical test.
    password_hash = generate_password_hash(ADMIN_PASSWORD, "pbkdf2:sha256:1")
