"""Prints the development URLs and the test logins."""

import os

from cotalume.domain.formatting import format_cpf
from dev.seed.logins import CREDENTIALS

if __name__ == "__main__":
    print(f"\nPreview  http://localhost:{os.environ['PREVIEW_PORT']}")
    print(f"API      http://localhost:{os.environ['API_PORT']}")
    print(f"Metro    http://localhost:{os.environ['METRO_PORT']}")
    print(f"\nTest logins, with the password {CREDENTIALS.password}:")
    for login in CREDENTIALS.logins.values():
        print(f"  {format_cpf(login.cpf)}  {login.email:<22}{login.description}")
    print()
