from sqlalchemy import update

from cotalume.database.base import db
from cotalume.database.users import User
from cotalume.services.users import lock_user


def test_lock_reloads_what_another_transaction_changed(member):
    db.session.commit()
    with db.engine.begin() as connection:
        connection.execute(update(User).values(email="changed@example.com"))

    assert lock_user(member.id).email == "changed@example.com"
