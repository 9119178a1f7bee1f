"""The sellers' other clients."""

from itertools import cycle

from faker import Faker

from dev.seed.builders import award_quota, create_contract, create_member
from dev.seed.logins import get_login_user

FIRST_NAMES = [
    *("Ana Lúcia", "Bruno", "Cecília", "Davi", "Elisa", "Fábio", "Gabriela", "Heitor", "Inês", "João"),
    *("Karina", "Luís", "Márcia", "Nélson", "Otávio", "Priscila", "Renato", "Sílvia", "Tomás"),
    *("Úrsula", "Vítor", "Wanda", "Yuri", "Zélia", "Artur", "Bianca", "Caio", "Denise", "Eduardo", "Flávia"),
    *("Gustavo", "Hilda", "Igor", "Juliana", "Leandro", "Mônica", "Natália", "Osmar", "Patrícia", "Rita"),
    *("Sérgio", "Tânia", "Ulisses", "Vera", "Wilson"),
]
SURNAMES = [
    *("Camargo", "Sá", "Figueiredo", "Monteiro", "Prado", "Guimarães", "Araújo", "Conceição", "Brandão"),
    *("Gonçalves", "Magalhães", "Peçanha", "Assunção", "Falcão", "Teixeira", "Queiroz", "Simões"),
]
GROUP_CODES = ["1042", "2087", "1107"]
SELLER_CLIENT_COUNT = 45
OTHER_SELLER_CLIENT_COUNT = 8


def seed_portfolios() -> None:
    faker = Faker("pt_BR")
    faker.seed_instance(1)
    sellers = [get_login_user("seller")] * SELLER_CLIENT_COUNT
    sellers += [get_login_user("otherSeller")] * OTHER_SELLER_CLIENT_COUNT
    samples = zip(sellers, cycle(FIRST_NAMES), cycle(SURNAMES), cycle(GROUP_CODES))

    for number, (seller, first_name, surname, group_code) in enumerate(samples, start=1):
        client = create_member(f"{first_name} {surname}", faker.unique.ssn(), f"cliente{number}@example.com")
        contract = create_contract(client, seller, group_code, number, overdue_count=int(number in (15, 50)))
        if number % 9 == 2:
            award_quota(contract, months_ago=1 + number % 5)
        if number % 20 == 3:
            create_contract(client, seller, "0930", number)
