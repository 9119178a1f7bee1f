from traceback import format_exception

import pytest
from sqlalchemy import update
from sqlalchemy.exc import DBAPIError, IntegrityError

from cotalume.database.base import db
from cotalume.database.quotas import Quota
from tests.factories.contracts import QuotaFactory
from tests.factories.users import MemberFactory


@pytest.fixture
def duplicate_cpf_traceback(member):
    with pytest.raises(IntegrityError) as error:
        MemberFactory(cpf=member.cpf)
    db.session.rollback()
    return "".join(format_exception(error.value))


def test_duplicate_key_error_omits_the_value(member, duplicate_cpf_traceback):
    assert member.cpf not in duplicate_cpf_traceback


def test_duplicate_key_error_names_the_constraint(duplicate_cpf_traceback):
    assert "uq_users_cpf" in duplicate_cpf_traceback


def test_incorrect_value_error_omits_the_value(member):
    QuotaFactory()

    with pytest.raises(DBAPIError) as error:
        db.session.execute(update(Quota).values(number=member.email))

    assert member.email not in "".join(format_exception(error.value))
