"""The whole path of a new installation, through the command line, gunicorn and the Celery worker."""

import secrets
import socket
from uuid import uuid4

import pytest

from cotalume.domain.clock import get_today
from tests.support.database import create_empty_database_app
from tests.support.deployment import TIMEOUT_SECONDS, Deployment, build_environment
from tests.support.one_time_codes import extract_code
from tests.support.portfolio_files import SAMPLE_PATH
from tests.support.return_files import build_entry, build_return_file

# The member on the last row of the sample file.
MEMBER_CPF = "456.789.123-64"


@pytest.fixture
def empty_database_url(settings):
    return create_empty_database_app(settings, "deployment").config["SQLALCHEMY_BINDS"][None]["url"]


@pytest.fixture
def deployment(settings, empty_database_url, smtp_server, tmp_path):
    environment = build_environment(
        settings,
        DATABASE_URL=empty_database_url,
        REDIS_URL=settings.redis_url,
        SECRET_KEY=secrets.token_hex(32),
        DOCUMENTS_DIRECTORY=str(tmp_path),
        SMTP_PORT=str(smtp_server.port),
        SMTP_SECURITY="none",
    )
    smtp_server.handler.reset_state()
    with socket.create_server(("127.0.0.1", 0)) as api_socket:
        deployment = Deployment(environment, tmp_path, api_socket)
        deployment.run_command("database", "upgrade")
        with deployment.start_api(), deployment.start_worker():
            yield deployment


def load_sample_portfolio(deployment):
    deployment.run_command(
        *("groups", "create", "0510", "--credit-value", "100.000,00", "--term-months", "60", "--admin-fee", "16"),
        *("--reserve-fund", "2", "--start-date", "20/07/2025", "--quota-count", "120"),
    )
    deployment.run_command(
        *("sellers", "create", "V-01", "--cpf", "390.533.447-05", "--name", "Otávio Reis"),
        *("--email", "otavio@example.com", "--phone", "41999990000"),
    )
    deployment.run_command("portfolio", "import", SAMPLE_PATH)


def fetch_access_token(deployment, smtp_sink):
    deployment.call_api("POST", "/auth/code", {"identifier": MEMBER_CPF})
    code = extract_code(smtp_sink.wait_for_first_message(TIMEOUT_SECONDS))
    verification = {"identifier": MEMBER_CPF, "code": code, "deviceName": "Moto G"}
    return deployment.call_api("POST", "/auth/verify", verification)["accessToken"]


def issue_balance_slip(deployment, access_token):
    [quota] = deployment.call_api("GET", "/quotas", access_token=access_token)["quotas"]
    body = {"quotaId": quota["id"], "selection": {"type": "balance"}}
    quote = deployment.call_api("POST", "/slips/preview", body, access_token)["quote"]
    confirmation = {"expectedAmount": quote["amount"], "idempotencyKey": str(uuid4())}
    deployment.call_api("POST", "/slips", {**body, **confirmation}, access_token)


def build_paying_return(remittance):
    """Answer as the bank would, from the remittance's nosso número and amount alone."""
    [segment_p] = [record for record in remittance.splitlines() if record[13] == "P"]
    return build_return_file(build_entry(segment_p[37:57], "06", int(segment_p[85:100]), f"{get_today():%d%m%Y}"))


def test_imported_member_pays_off_a_quota_through_the_bank_files(deployment, smtp_server, tmp_path):
    load_sample_portfolio(deployment)
    access_token = fetch_access_token(deployment, smtp_server.handler)
    issue_balance_slip(deployment, access_token)

    deployment.run_command("remittances", "export", ".")
    (tmp_path / "return.ret").write_bytes(build_paying_return((tmp_path / "remessa-000001.rem").read_text()))
    deployment.run_command("returns", "import", "return.ret")

    [quota] = deployment.call_api("GET", "/quotas", access_token=access_token)["quotas"]
    assert (quota["status"], quota["outstandingBalance"], quota["paymentUnderReview"]) == ("paid_off", 0, 0)
