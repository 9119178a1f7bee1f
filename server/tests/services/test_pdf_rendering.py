import pytest

from cotalume.services.pdf_rendering import RenderingProcess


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
