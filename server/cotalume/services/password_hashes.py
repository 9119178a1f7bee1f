"""Password hashing."""

from passlib.context import CryptContext

from cotalume.services.threads import run_in_thread

# OWASP's argon2id parameters: 19 MiB, 2 iterations, 1 lane.
context = CryptContext(schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1)


def hash_password(password: str) -> str:
    return run_in_thread(context.hash, password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a password_hash, passlib verifies a dummy hash, so timing does not reveal unknown accounts."""
    return run_in_thread(context.verify, password, password_hash)
