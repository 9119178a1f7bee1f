"""An SMTP sink for tests."""

import socket
from email import message_from_bytes, policy
from threading import Event

from cotalume.services.emails import send_due_emails


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def get_body(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()


class SmtpSink:
    def __init__(self):
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.message_event = Event()
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):
        if self.reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.original_content, policy=policy.default))
            self.message_event.set()
        return self.reply

    def wait_for_first_message(self, timeout_seconds):
        assert self.message_event.wait(timeout_seconds), f"no message within timeout_seconds={timeout_seconds}"
        return self.messages[0]

    def receive_messages(self):
        """Run the worker's sending task, and return every message received so far."""
        send_due_emails()
        return self.messages
