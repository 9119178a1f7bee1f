"""Reads PDFs with poppler and zbar."""

import re
import subprocess


def run_filter(command, content):
    return subprocess.run(command, input=content, capture_output=True, check=True).stdout


def extract_text(pdf):
    """Return the text with its white space collapsed."""
    return " ".join(run_filter(["pdftotext", "-layout", "-", "-"], pdf).decode().split())


def find_word_bottom(pdf, word):
    """Return the distance in points from the top of the page."""
    boxes = run_filter(["pdftotext", "-bbox", "-", "-"], pdf).decode()
    return float(re.search(rf'yMax="([0-9.]+)">{word}<', boxes).group(1))


def scan_barcode(pdf, dpi):
    image = run_filter(["pdftoppm", "-r", str(dpi), "-png", "-singlefile", "-"], pdf)
    return run_filter(["zbarimg", "--quiet", "--raw", "png:-"], image).decode().strip()
