"""The rendering process. It reads a pickled function and document, writes the pickled PDF, and ends with its input."""

import pickle
import sys
from contextlib import suppress

with suppress(EOFError):
    while True:
        render, document = pickle.load(sys.stdin.buffer)
        pickle.dump(render(document), sys.stdout.buffer)
        sys.stdout.flush()
