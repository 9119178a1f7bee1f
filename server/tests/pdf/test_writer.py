from concurrent.futures import ThreadPoolExecutor

from cotalume.pdf.writer import PageWriter


def test_concurrent_rendering_in_threads_gives_identical_pdfs():
    writers = [PageWriter("Título", "Subtítulo") for _ in range(200)]

    with ThreadPoolExecutor(10) as executor:
        pdfs = set(executor.map(PageWriter.get_pdf_bytes, writers))

    assert len(pdfs) == 1
