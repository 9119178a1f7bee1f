"""SMTP delivery."""

import smtplib
import ssl

from cotalume.config import Settings

SMTP_TIMEOUT_SECONDS = 20


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def authenticate_connection(connection: smtplib.SMTP, username: str, password: str) -> None:
    try:
        connection.login(username, password)
    except UnicodeEncodeError:
        # The original error quotes the password, and would reach the log.
        raise smtplib.SMTPException("SMTP_USERNAME and SMTP_PASSWORD must be ASCII") from None


def send_message(message: bytes, recipient: str, settings: Settings) -> None:
    """Raises OSError, the base class of smtplib's errors, if the server does not accept message."""
    with connect_smtp(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username is not None:
            authenticate_connection(connection, settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.sendmail(settings.smtp_sender, recipient, message)
