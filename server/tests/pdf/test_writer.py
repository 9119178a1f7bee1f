import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from cotalume.pdf.writer import PageWriter

SERVER_DIRECTORY = Path(__file__).parents[2]
# Monkey patching, which gunicorn's gevent worker applies, cannot be undone, so it needs a process of its own.
CONCURRENT_RENDERING_SCRIPT = """
from gevent import monkey

monkey.patch_all()

from gevent.pool import Pool

from cotalume.services.pdf_rendering import render_pdf

texts = [str(index) for index in range(200)]
print(b",".join(Pool(10).map(lambda text: render_pdf(str.encode, text), texts)).decode())
"""


def test_concurrent_rendering_under_gevent_gives_each_caller_its_own_document():
    command = [sys.executable, "-c", CONCURRENT_RENDERING_SCRIPT]

    output = subprocess.check_output(command, cwd=SERVER_DIRECTORY, timeout=30, text=True)

    assert [int(text) for text in output.split(",")] == list(range(200))


def test_concurrent_rendering_in_threads_gives_identical_pdfs():
    writers = [PageWriter("Título", "Subtítulo") for _ in range(200)]

    with ThreadPoolExecutor(10) as executor:
        pdfs = set(executor.map(PageWriter.get_pdf_bytes, writers))

    assert len(pdfs) == 1
