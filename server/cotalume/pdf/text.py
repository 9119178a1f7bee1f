"""Single lines of text. The canvas draws strings literally, so users' text is never read as markup."""

from dataclasses import dataclass
from io import BytesIO
from threading import Lock
from typing import Literal

from reportlab.lib.colors import Color
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from cotalume.pdf import theme

Alignment = Literal["left", "right"]

# ReportLab subsets a registered font through one shared file cursor, which concurrent documents would corrupt.
font_subsetting_lock = Lock()


@dataclass(frozen=True)
class TextStyle:
    size: float
    font: str = theme.REGULAR_FONT
    color: Color = theme.TEXT
    alignment: Alignment = "left"


class TextCanvas(Canvas):
    """Draws a page's text as one text object, above its shapes. drawString is slower: it creates one per string."""

    def __init__(self) -> None:
        # invariant omits the timestamp, so the same content always gives the same bytes.
        super().__init__(BytesIO(), A4, invariant=True, initialFontName=theme.REGULAR_FONT, lang="pt-BR")
        self.begin_page_text()

    def begin_page_text(self) -> None:
        self.page_text = self.beginText()
        self.current_font: tuple[str, float] | None = None
        self.current_color: Color | None = None

    def draw_text(self, text: str, x: float, y: float, width: float, style: TextStyle) -> None:
        """Draw text on baseline y, between x and x + width, reducing its size if it would not fit."""
        natural_width = self.stringWidth(text, style.font, style.size)
        scale = width / natural_width if natural_width > width else 1
        offset = width - natural_width * scale if style.alignment == "right" else 0
        font = (style.font, style.size * scale)
        if font != self.current_font:
            self.page_text.setFont(*font)
            self.current_font = font
        if style.color is not self.current_color:
            self.page_text.setFillColor(style.color)
            self.current_color = style.color
        self.page_text.setTextOrigin(x + offset, y)
        self.page_text.textLine(text)

    def showPage(self) -> None:  # noqa: N802  # overrides Canvas.showPage
        self.drawText(self.page_text)
        super().showPage()
        self.begin_page_text()

    def get_pdf_bytes(self) -> bytes:
        self.showPage()
        with font_subsetting_lock:
            content: bytes = self.getpdfdata()
        return content
