"""Renders an API worker's PDFs in a child process. A thread would hold the GIL and delay every other request."""

import pickle
import subprocess
import sys
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from gevent.lock import Semaphore

from cotalume.services.threads import is_api_worker

Document = TypeVar("Document")

SERVER_DIRECTORY = Path(__file__).parents[2]


class RenderingProcess:
    """Starts with the first document, and again after a failure."""

    def __init__(self) -> None:
        self.lock = Semaphore()
        self.process: subprocess.Popen[bytes] | None = None

    def stop_process(self) -> None:
        process, self.process = self.process, None
        if process is not None:
            process.kill()
            process.communicate()

    def get_or_start_process(self) -> "subprocess.Popen[bytes]":
        if self.process is None or self.process.poll() is not None:
            self.stop_process()
            # A session of its own keeps Ctrl-C from reaching the child, which ends when the worker does.
            self.process = subprocess.Popen(
                [sys.executable, "-m", "cotalume.pdf"],
                cwd=SERVER_DIRECTORY,
                stdin=subprocess.PIPE,
                stdout=subprocess.PIPE,
                start_new_session=True,
            )
        return self.process

    def render_document(self, render: Callable[[Document], bytes], document: Document) -> bytes:
        with self.lock:
            process = self.get_or_start_process()
            assert process.stdin is not None, "stdin is a pipe"
            assert process.stdout is not None, "stdout is a pipe"
            try:
                pickle.dump((render, document), process.stdin)
                process.stdin.flush()
                content: bytes = pickle.load(process.stdout)
            except BaseException:
                # An unread PDF would otherwise go to the next caller.
                self.stop_process()
                raise
            return content


rendering_process = RenderingProcess()


def render_pdf(render: Callable[[Document], bytes], document: Document) -> bytes:
    return rendering_process.render_document(render, document) if is_api_worker() else render(document)
