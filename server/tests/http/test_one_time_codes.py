from collections import Counter
from datetime import timedelta

import pytest

from cotalume.database.one_time_codes import OneTimeCode
from cotalume.domain.clock import get_current_time
from cotalume.services import one_time_codes
from tests.factories.users import MemberFactory
from tests.support.database import list_rows, run_concurrently
from tests.support.one_time_codes import receive_code, request_code, verify_code

UNKNOWN_CPF = "39053344705"
WRONG_CODE = "999999"


@pytest.fixture
def sequential_codes(monkeypatch):
    codes = (f"{index:06d}" for index in range(12345, 99999))
    monkeypatch.setattr(one_time_codes, "generate_one_time_code", lambda: next(codes))


@pytest.fixture
def code(member, smtp_sink, sequential_codes):
    return receive_code(smtp_sink, member.cpf)


def test_emailed_code_signs_in(member, smtp_sink):
    response = verify_code(member.cpf, receive_code(smtp_sink, member.cpf))

    assert response.json["user"]["id"] == str(member.id)


def test_code_works_with_another_format_of_the_identifier(member, smtp_sink):
    code = receive_code(smtp_sink, f"{member.email.upper()} ")

    assert verify_code(member.email, code).status_code == 200


def test_code_goes_to_the_registered_address(member, code, smtp_sink):
    assert [message["To"] for message in smtp_sink.messages] == [member.email]


def test_subject_omits_the_code(code, smtp_sink):
    assert code not in smtp_sink.messages[0]["Subject"]


def test_stored_row_holds_neither_the_code_nor_the_cpf(member, code):
    [row] = list_rows(OneTimeCode)

    assert {row.identifier_hash, row.code_hash}.isdisjoint({member.cpf, code})


def test_code_is_single_use(member, code):
    verify_code(member.cpf, code)

    assert verify_code(member.cpf, code).json["code"] == "code_expired"


def test_concurrent_verifications_start_one_session(member, code):
    cpf = member.cpf

    status_codes = run_concurrently([lambda: verify_code(cpf, code).status_code] * 4)

    assert sorted(status_codes) == [200, 401, 401, 401]


def test_code_works_until_its_tenth_minute(member, code, clock):
    clock.shift(timedelta(minutes=9, seconds=59))

    assert verify_code(member.cpf, code).status_code == 200


def test_code_expires_after_10_minutes(member, code, clock):
    clock.shift(timedelta(minutes=10))

    assert verify_code(member.cpf, code).json["code"] == "code_expired"


def test_wrong_code_reports_the_remaining_attempts(member, code):
    response = verify_code(member.cpf, WRONG_CODE)

    assert (response.json["code"], response.json["details"]) == ("wrong_code", {"remainingAttemptCount": 4})


def test_fifth_attempt_can_succeed(member, code):
    for _ in range(4):
        verify_code(member.cpf, WRONG_CODE)

    assert verify_code(member.cpf, code).status_code == 200


def test_correct_code_is_refused_after_5_wrong_attempts(member, code):
    for _ in range(5):
        verify_code(member.cpf, WRONG_CODE)

    assert verify_code(member.cpf, code).json["code"] == "code_attempts_exceeded"


def test_concurrent_guesses_share_the_5_attempts(member, code):
    cpf = member.cpf

    error_codes = run_concurrently([lambda: verify_code(cpf, WRONG_CODE).json["code"]] * 12)

    assert Counter(error_codes) == {"wrong_code": 4, "code_attempts_exceeded": 8}
    assert list_rows(OneTimeCode)[0].attempt_count == 5


def test_new_code_replaces_the_previous_one(member, code):
    request_code(member.cpf)

    assert verify_code(member.cpf, code).json["code"] == "wrong_code"


def test_new_code_restores_the_attempts(member, code, smtp_sink):
    for _ in range(5):
        verify_code(member.cpf, WRONG_CODE)

    assert verify_code(member.cpf, receive_code(smtp_sink, member.cpf)).status_code == 200


def test_concurrent_requests_send_only_the_last_code(member, smtp_sink):
    cpf = member.cpf

    status_codes = run_concurrently([lambda: request_code(cpf).status_code] * 4)

    assert (status_codes, len(smtp_sink.receive_messages())) == ([204] * 4, 1)


def test_code_of_one_user_does_not_sign_in_another(code):
    other_member = MemberFactory()
    request_code(other_member.cpf)

    assert verify_code(other_member.cpf, code).status_code == 401


def test_changing_the_email_address_invalidates_the_code(member, code):
    member.email = "new@example.com"

    assert verify_code(member.cpf, code).status_code == 401


def test_unknown_identifier_gets_the_same_sequence_of_responses(member, clock, sequential_codes):
    def collect_responses(identifier):
        responses = [verify_code(identifier, WRONG_CODE), request_code(identifier)]
        responses += [verify_code(identifier, WRONG_CODE) for _ in range(6)]
        clock.shift(timedelta(minutes=10))
        responses.append(verify_code(identifier, WRONG_CODE))
        responses += [request_code(identifier) for _ in range(5)]
        return [(response.status_code, response.data) for response in responses]

    assert collect_responses(UNKNOWN_CPF) == collect_responses(member.cpf)


def test_unknown_identifier_gets_no_email(smtp_sink):
    request_code("unknown@example.com")

    assert smtp_sink.receive_messages() == []


def test_shared_email_address_gets_no_code(member, smtp_sink):
    MemberFactory(email=member.email)

    request_code(member.email)

    assert smtp_sink.receive_messages() == []


@pytest.mark.parametrize("has_account", [True, False])
def test_request_waits_for_the_rest_of_its_minimum_duration(member, monkeypatch, has_account):
    durations = []
    monkeypatch.setattr(one_time_codes, "MIN_CODE_REQUEST_SECONDS", 5)
    monkeypatch.setattr(one_time_codes, "monotonic", iter([100, 102]).__next__)
    monkeypatch.setattr(one_time_codes, "sleep", durations.append)

    request_code(member.cpf if has_account else "unknown@example.com")

    assert durations == [3]


def test_malformed_identifier_returns_422(app):
    assert request_code("111.111.111-11").status_code == 422


@pytest.mark.parametrize("malformed_code", ["12345", "1234567", "12345a"])
def test_malformed_code_returns_422(member, malformed_code):
    assert verify_code(member.cpf, malformed_code).status_code == 422


def test_sixth_request_in_an_hour_returns_429(member):
    assert [request_code(member.cpf).status_code for _ in range(6)] == [204] * 5 + [429]


def test_eleventh_request_in_a_day_returns_429(member, clock):
    for _ in range(10):
        request_code(member.cpf)
        clock.shift(timedelta(hours=1))

    assert request_code(member.cpf).status_code == 429


def test_requests_are_limited_per_address(member):
    for index in range(100):
        request_code(f"unknown{index}@example.com")

    assert request_code(member.cpf).status_code == 429


def test_failed_verifications_are_limited_per_address(member, code):
    for index in range(100):
        verify_code(f"unknown{index}@example.com", WRONG_CODE)

    assert verify_code(member.cpf, code).status_code == 429


def test_cleanup_cancels_the_unsent_email_of_an_expired_code(member, smtp_sink, clock):
    request_code(member.cpf)
    clock.shift(timedelta(minutes=10))

    one_time_codes.delete_expired_codes()

    assert smtp_sink.receive_messages() == []


def test_cleanup_keeps_a_valid_code(member, code):
    one_time_codes.delete_expired_codes()

    assert verify_code(member.cpf, code).status_code == 200


def test_guessed_code_does_not_open_an_erased_account(app, sequential_codes):
    user = MemberFactory(email=None, erased_at=get_current_time())
    request_code(user.cpf)

    assert verify_code(user.cpf, "012345").status_code == 401
