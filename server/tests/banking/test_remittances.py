"""The expected records list the manual's fields in order, independently of the writer's positions."""

from dataclasses import replace
from datetime import UTC, date, datetime

import pytest

from cotalume.banking import remittances
from cotalume.banking.remittances import RemittanceHeader, RemittanceMovement, SlipInstruction, build_remittance_file
from cotalume.domain.slips import Payer
from tests.factories.users import ADDRESS

# 23:30 of 2027-01-08 in São Paulo.
CREATED_AT = datetime(2027, 1, 9, 2, 30, 15, tzinfo=UTC)
PAYER = Payer("João D'Ávila", "01234567890", ADDRESS)
INSTRUCTION = SlipInstruction(
    RemittanceMovement.REGISTER, "12345670000004821", CREATED_AT, date(2027, 1, 11), 293_443_31, PAYER
)
AGREEMENT = "001234567" + "0014" + "17" + "019" + "  "
ACCOUNT = "01234" + "3" + "000000056789" + "2" + " "
COMPANY_NAME = "EXEMPLO CONSORCIOS S.A.".ljust(30)


@pytest.fixture
def build_records(settings):
    def build_file_records(*instructions):
        content = build_remittance_file(RemittanceHeader(42, CREATED_AT, settings.beneficiary), instructions)
        return content.decode("ascii").split("\r\n")[:-1]

    return build_file_records


def test_file_header(build_records):
    company = "2" + "12ABC34501DE35" + AGREEMENT + ACCOUNT + COMPANY_NAME
    file = "1" + "08012027" + "233015" + "000042" + "083" + "00000"

    expected = "00100000" + " " * 9 + company + "BANCO DO BRASIL S.A.".ljust(30) + " " * 10 + file + " " * 69
    assert build_records(INSTRUCTION)[0] == expected


def test_batch_header(build_records):
    service = "R" + "01" + "  " + "042" + " "
    company = "2" + "012ABC34501DE35" + AGREEMENT + ACCOUNT + COMPANY_NAME

    expected = "00100011" + service + company + " " * 80 + "00000042" + "08012027" + "0" * 8 + " " * 33
    assert build_records(INSTRUCTION)[1] == expected


def test_segment_p(build_records):
    identification = ACCOUNT + "12345670000004821   " + "71122" + "0000004821     "
    terms = "11012027" + "000000029344331" + "00000 " + "04" + "N" + "08012027"
    interest, discount, tax_and_rebate = "3" + "0" * 23, "0" * 24, "0" * 30
    instructions = " " * 25 + "300" + "0000" + "09" + "0" * 10 + "1"

    expected = "0010001300001P 01" + identification + terms + interest + discount + tax_and_rebate + instructions
    assert build_records(INSTRUCTION)[2] == expected


def test_segment_q(build_records):
    payer = "1" + "000001234567890" + "JOAO D'AVILA".ljust(40)
    address = "RUA DAS ACACIAS, 245, APTO. 72".ljust(40) + "VILA MARIANA   " + "04022020" + "SAO PAULO      " + "SP"
    guarantor = "0" * 16 + " " * 40

    assert build_records(INSTRUCTION)[3] == "0010001300002Q 01" + payer + address + guarantor + "000" + " " * 28


def test_trailers_count_the_records(build_records):
    trailers = [record.rstrip() for record in build_records(INSTRUCTION, INSTRUCTION)[-2:]]

    assert trailers == ["00100015         000006", "00199999         000001000008000000"]


def test_write_off_has_movement_02_in_both_segments(build_records):
    records = build_records(replace(INSTRUCTION, movement=RemittanceMovement.WRITE_OFF))

    assert [record[13:17] for record in records[2:4]] == ["P 02", "Q 02"]


@pytest.mark.parametrize("name", ["Conceição " * 12, "李 Straße ﬁ ½"])
def test_every_record_has_240_bytes(build_records, name):
    records = build_records(replace(INSTRUCTION, payer=replace(PAYER, name=name)))

    assert [len(record) for record in records] == [240] * 6


def test_full_batch_continues_in_the_next_one(build_records, monkeypatch):
    monkeypatch.setattr(remittances, "MAX_BATCH_INSTRUCTION_COUNT", 1)

    records = build_records(INSTRUCTION, INSTRUCTION)

    assert (records[6][:14], records[-1][17:29]) == ("0010002300001P", "000002000010")
