import itertools

from bashirni.accounts.models import User, UserKind
from bashirni.core.database import db

phone_numbers = (f"+965{number}" for number in itertools.count(66_100_000))


def create_user(**overrides):
    defaults = {"phone": next(phone_numbers), "display_name": "أبو فهد", "kind": UserKind.PRIVATE}
    user = User(**defaults | overrides)
    db.session.add(user)
    db.session.commit()
    return user
