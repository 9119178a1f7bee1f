"""Runs the production entry points as subprocesses, with no development setting in their environment."""

import json
import subprocess
import sys
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from pathlib import Path

from dotenv import dotenv_values

SERVER_DIRECTORY = Path(__file__).parents[2]
DEPLOY_DIRECTORY = SERVER_DIRECTORY.parent / "deploy"
TIMEOUT_SECONDS = 60


def build_environment(settings, **overrides):
    """Fill in the blanks of the example settings file, as an operator does."""
    example = dotenv_values(DEPLOY_DIRECTORY / ".env.example")
    values = {name: value or str(getattr(settings, name.lower(), None) or "") for name, value in example.items()}
    return {**values, "PYTHONPATH": str(SERVER_DIRECTORY), **overrides}


class Deployment:
    def __init__(self, environment, working_directory, api_socket):
        self.process_options = {"env": environment, "cwd": working_directory}
        self.api_socket = api_socket

    def run_command(self, *arguments):
        command = [sys.executable, "-m", "cotalume", *arguments]
        subprocess.run(command, check=True, timeout=TIMEOUT_SECONDS, **self.process_options)

    @contextmanager
    def start_process(self, *arguments, **options):
        with subprocess.Popen([sys.executable, "-m", *arguments], **self.process_options, **options) as process:
            try:
                yield
            finally:
                process.terminate()

    def start_api(self):
        """The socket already listens, so a request waits until a worker has started."""
        descriptor = self.api_socket.fileno()
        arguments = ["--config", DEPLOY_DIRECTORY / "gunicorn.conf.py", "--bind", f"fd://{descriptor}"]
        return self.start_process("gunicorn", *arguments, pass_fds=[descriptor])

    def start_worker(self):
        return self.start_process("celery", "--app", "cotalume.worker", "worker", "--pool", "threads")

    def send_request(self, method, path, body=None, access_token=None):
        headers = {"Content-Type": "application/json"}
        if access_token is not None:
            headers["Authorization"] = f"Bearer {access_token}"
        with closing(HTTPConnection(*self.api_socket.getsockname(), timeout=TIMEOUT_SECONDS)) as connection:
            connection.request(method, path, body and json.dumps(body), headers)
            response = connection.getresponse()
            return response.status, response.read()

    def call_api(self, method, path, body=None, access_token=None):
        status_code, content = self.send_request(method, path, body, access_token)
        assert status_code < 300, content
        return json.loads(content) if content else None
