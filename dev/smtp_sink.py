"""An SMTP server that prints each message and records it under MAIL_DIRECTORY."""

import json
import os
import signal
import time
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from werkzeug.utils import secure_filename


def get_body_text(message: EmailMessage, subtype: str) -> str:
    body = message.get_body((subtype,))
    return str(body.get_content()) if body else ""


def record_message(message: EmailMessage, directory: Path) -> None:
    """Write the HTML body, the attachments and, last, a summary for the end-to-end tests."""
    directory.mkdir(parents=True)
    (directory / "body.html").write_text(get_body_text(message, "html"), encoding="utf-8")
    attachment_names = []
    for attachment in message.iter_attachments():
        name = secure_filename(attachment.get_filename("attachment"))
        (directory / name).write_bytes(attachment.get_content())
        attachment_names.append(name)
    summary = {
        "recipient": message["To"],
        "subject": message["Subject"],
        "text": get_body_text(message, "plain"),
        "attachmentNames": attachment_names,
    }
    temporary_path = directory / "summary.tmp"
    temporary_path.write_text(json.dumps(summary))
    temporary_path.rename(directory / "summary.json")


class RecordingHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        directory = Path(os.environ["MAIL_DIRECTORY"]) / str(time.time_ns())
        record_message(message, directory)
        print(f"To: {message['To']}\nSubject: {message['Subject']}\nSaved in: {directory}\n")
        print(get_body_text(message, "plain"))
        return "250 OK"


if __name__ == "__main__":
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    Controller(RecordingHandler(), hostname="127.0.0.1", port=int(os.environ["SMTP_PORT"])).start()
    signal.pause()
