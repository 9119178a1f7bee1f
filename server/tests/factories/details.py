import factory

from cotalume.database.details import ProfileChange
from cotalume.domain.contacts import PostalAddress
from cotalume.domain.details import ContactDetails
from cotalume.domain.users import MaritalStatus
from tests.factories.base import ModelFactory
from tests.factories.users import MemberFactory

NEW_ADDRESS = PostalAddress("80010000", "Rua XV de Novembro", "10", "", "Centro", "Curitiba", "PR")


class ProfileChangeFactory(ModelFactory):
    class Meta:
        model = ProfileChange

    user = factory.SubFactory(MemberFactory)
    payload = ContactDetails("novo@example.com", "4133334444", MaritalStatus.DIVORCED, NEW_ADDRESS)
