"""Exits with one message that names the first missing prerequisite of `npm run dev` and its fix.

It uses only the standard library, because the server's packages may be missing.
"""

import os
import socket
import subprocess
import sys
from pathlib import Path
from urllib.parse import urlsplit

SERVER_PYTHON = Path("server/.venv/bin/python")
INSTALL_COMMAND = "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt"
PORT_VARIABLES = ("API_PORT", "METRO_PORT", "PREVIEW_PORT", "SMTP_PORT")


def is_listening(host: str, port: int) -> bool:
    try:
        socket.create_connection((host, port), timeout=2).close()
    except OSError:
        return False
    return True


def check_server_packages() -> None:
    command = [str(SERVER_PYTHON), "-c", "import cotalume.app, dev.seed, dev.smtp_sink"]
    if not SERVER_PYTHON.exists() or b"ModuleNotFoundError" in subprocess.run(command, capture_output=True).stderr:
        sys.exit(f"The server's Python packages are not installed. Run:\n  {INSTALL_COMMAND}")


def check_service(name: str, variable: str, default_port: int) -> None:
    url = urlsplit(os.environ[variable])
    host, port = url.hostname or "127.0.0.1", url.port or default_port
    if not is_listening(host, port):
        sys.exit(f"{name} is not reachable at {host}:{port}. Start it, or set {variable} in .env.")


def check_free_port(variable: str) -> None:
    port = int(os.environ[variable])
    if is_listening("127.0.0.1", port):
        sys.exit(f"Port {port} is in use. Stop the process that holds it, or set {variable} in .env.")


if __name__ == "__main__":
    check_server_packages()
    check_service("MySQL", "DATABASE_URL", default_port=3306)
    check_service("Redis", "REDIS_URL", default_port=6379)
    for port_variable in PORT_VARIABLES:
        check_free_port(port_variable)
