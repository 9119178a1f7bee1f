"""Reads PDFs with poppler and zbar."""

import subprocess


def run_filter(command, content):
    return subprocess.run(command, input=content, capture_output=True, check=True).stdout


def extract_text(pdf):
    """Return the text with its white space collapsed."""
    return " ".join(run_filter(["pdftotext", "-layout", "-", "-"], pdf).decode().split())


def scan_barcode(pdf, dpi):
    image = run_filter(["pdftoppm", "-r", str(dpi), "-png", "-singlefile", "-"], pdf)
    return run_filter(["zbarimg", "--quiet", "--raw", "png:-"], image).decode().strip()
