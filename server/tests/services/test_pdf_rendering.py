import subprocess
import sys

import pytest

from cotalume.services.pdf_rendering import SERVER_DIRECTORY, RenderingProcess

# Monkey patching, which gunicorn's gevent worker applies, cannot be undone, so it needs a process of its own.
CONCURRENT_RENDERING_SCRIPT = """
from gevent import monkey

monkey.patch_all()

from gevent.pool import Pool

from cotalume.services.pdf_rendering import render_pdf

texts = [str(index) for index in range(200)]
print(b",".join(Pool(10).map(lambda text: render_pdf(str.encode, text), texts)).decode())
"""


@pytest.fixture
def renderer():
    renderer = RenderingProcess()
    yield renderer
    renderer.stop_process()


def test_documents_share_one_process(renderer):
    process = renderer.get_or_start_process()

    contents = [renderer.render_document(str.encode, text) for text in ("first", "second")]

    assert (contents, renderer.process) == ([b"first", b"second"], process)


def test_document_larger_than_a_pipe_is_rendered(renderer):
    assert renderer.render_document(str.encode, "a" * 1_000_000) == b"a" * 1_000_000


def test_killed_process_is_replaced(renderer):
    process = renderer.get_or_start_process()
    process.kill()
    process.wait()

    assert renderer.render_document(str.encode, "text") == b"text"


def test_failed_document_does_not_affect_the_next(renderer):
    with pytest.raises(EOFError):
        renderer.render_document(str.encode, None)

    assert renderer.render_document(str.encode, "text") == b"text"


def test_concurrent_rendering_under_gevent_gives_each_caller_its_own_document():
    command = [sys.executable, "-c", CONCURRENT_RENDERING_SCRIPT]

    output = subprocess.check_output(command, cwd=SERVER_DIRECTORY, timeout=30, text=True)

    assert [int(text) for text in output.split(",")] == list(range(200))
