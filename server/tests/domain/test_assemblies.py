from decimal import Decimal

import pytest

from cotalume.domain.assemblies import Award, format_result, parse_online_url


@pytest.mark.parametrize(
    ("location", "expected_url"),
    [
        ("https://example.com/sala?id=7", "https://example.com/sala?id=7"),
        ("HTTP://Example.com/Sala", "http://example.com/Sala"),
    ],
)
def test_http_location_is_a_link(location, expected_url):
    assert parse_online_url(location) == expected_url


@pytest.mark.parametrize(
    "location",
    [
        "Av. Central, 900",
        "www.example.com",
        "javascript:void(0)",
        "tel:1133334444",
        "https://",
        "https://example.com/ e sede",
    ],
)
def test_other_location_is_not_a_link(location):
    assert parse_online_url(location) is None


@pytest.mark.parametrize(
    ("awards", "expected_text"),
    [
        ([Award(58), Award(211, Decimal("43.5"))], "Sorteio: cota 58. Lance: cota 211, com 43,50%."),
        ([Award(3), Award(9)], "Sorteio: cotas 3 e 9."),
        ([], "Nenhuma cota contemplada."),
    ],
)
def test_result_names_quota_numbers(awards, expected_text):
    assert format_result(awards) == expected_text
