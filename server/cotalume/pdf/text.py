"""Single lines of text. The canvas draws strings literally, so users' text is never read as markup."""

from dataclasses import dataclass
from typing import Literal

from reportlab.lib.colors import Color
from reportlab.pdfgen.canvas import Canvas

from cotalume.pdf import theme

Alignment = Literal["left", "right"]


@dataclass(frozen=True)
class TextStyle:
    size: float
    font: str = theme.REGULAR_FONT
    color: Color = theme.TEXT
    alignment: Alignment = "left"


def draw_text(canvas: Canvas, text: str, x: float, y: float, width: float, style: TextStyle) -> None:
    """Draw text on baseline y, between x and x + width, reducing its size if it would not fit."""
    natural_width = canvas.stringWidth(text, style.font, style.size)
    scale = width / natural_width if natural_width > width else 1
    offset = width - natural_width * scale if style.alignment == "right" else 0
    canvas.setFont(style.font, style.size * scale)
    canvas.setFillColor(style.color)
    canvas.drawString(x + offset, y, text)
