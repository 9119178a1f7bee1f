import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
# Monkey patching, which gunicorn's gevent worker applies, cannot be undone, so it needs a process of its own.
CONCURRENT_RENDERING_SCRIPT = """
from gevent import monkey

monkey.patch_all()

from gevent.pool import Pool

from cotalume.pdf.writer import PageWriter
from cotalume.services.threads import run_in_thread

writers = [PageWriter("Título", "Subtítulo") for _ in range(200)]
pdfs = Pool(10).map(run_in_thread, [writer.get_pdf_bytes for writer in writers])
print(len(set(pdfs)))
"""


def test_concurrent_rendering_under_gevent_gives_identical_pdfs():
    command = [sys.executable, "-c", CONCURRENT_RENDERING_SCRIPT]

    distinct_pdf_count = int(subprocess.check_output(command, cwd=SERVER_DIRECTORY, timeout=30))

    assert distinct_pdf_count == 1
