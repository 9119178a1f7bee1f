import factory
from faker import Faker

from cotalume.database.users import Address, User
from cotalume.domain.contacts import PostalAddress
from cotalume.domain.users import MaritalStatus
from tests.factories.base import ModelFactory

ADDRESS = PostalAddress("04022020", "Rua das Acácias", "245", "Apto. 72", "Vila Mariana", "São Paulo", "SP")

faker = Faker("pt_BR")
faker.seed_instance(1)


class MemberFactory(ModelFactory):
    class Meta:
        model = User

    cpf = factory.LazyFunction(faker.unique.ssn)
    name = "Marina Albuquerque"
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    phone = "11933334444"
    marital_status = MaritalStatus.MARRIED
    is_member = True
    address = factory.LazyFunction(lambda: Address(value=ADDRESS))


class SellerFactory(MemberFactory):
    name = "Rafael Nogueira"
    is_member = False
    seller_code = factory.Sequence(lambda index: f"V-{index:04d}")
