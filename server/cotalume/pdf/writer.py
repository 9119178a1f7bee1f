"""Writes branded A4 pages from top to bottom."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from reportlab.lib.colors import Color
from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit

from cotalume.pdf import theme
from cotalume.pdf.text import Alignment, TextCanvas, TextStyle

HEADER_HEIGHT = 22 * mm
FOOTER_HEIGHT = 16 * mm
ROW_HEIGHT = 5.6 * mm
FIELD_HEIGHT = 10.5 * mm

LABEL_STYLE = TextStyle(7.5, color=theme.SECONDARY_TEXT)
BODY_STYLE = TextStyle(8.5)
VALUE_STYLE = TextStyle(9.5, theme.BOLD_FONT)
FIGURE_STYLE = TextStyle(15, theme.BOLD_FONT)
HEADING_STYLE = TextStyle(11, theme.BOLD_FONT)


@dataclass(frozen=True)
class Field:
    """width is a fraction of the content width."""

    label: str
    value: str
    width: float


@dataclass(frozen=True)
class Column:
    """width is a fraction of the content width."""

    label: str
    width: float
    alignment: Alignment = "left"


@dataclass(frozen=True)
class Row:
    cells: Sequence[str]
    color: Color = theme.TEXT
    font: str = theme.REGULAR_FONT


def draw_logo(canvas: TextCanvas, center_x: float, center_y: float, radius: float) -> None:
    canvas.saveState()
    canvas.setStrokeColor(theme.WHITE)
    canvas.setLineWidth(radius * 7 / 18)
    canvas.setLineCap(1)
    canvas.arc(center_x - radius, center_y - radius, center_x + radius, center_y + radius, startAng=45, extent=270)
    canvas.setFillColor(theme.ACCENT)
    canvas.circle(center_x + radius * 17 / 18, center_y, radius * 5 / 18, stroke=0, fill=1)
    canvas.restoreState()


class PageWriter:
    def __init__(self, title: str, subtitle: str, footer: str | None = None) -> None:
        self.title = title
        self.subtitle = subtitle
        self.footer = footer
        self.canvas = TextCanvas()
        self.canvas.setTitle(f"{title} · {subtitle}")
        self.canvas.setAuthor("Cotalume")
        self.start_page()

    def start_page(self) -> None:
        bottom = theme.PAGE_HEIGHT - HEADER_HEIGHT
        self.canvas.setFillColor(theme.HEADER)
        self.canvas.rect(0, bottom, theme.PAGE_WIDTH, HEADER_HEIGHT, stroke=0, fill=1)
        draw_logo(self.canvas, theme.MARGIN + 4.3 * mm, bottom + 11 * mm, radius=3.6 * mm)

        brand_style = TextStyle(15, theme.BOLD_FONT, theme.WHITE)
        self.canvas.draw_text("Cotalume", theme.MARGIN + 11.5 * mm, bottom + 9.1 * mm, 60 * mm, brand_style)
        self.draw_line(self.title, bottom + 11.8 * mm, TextStyle(12, theme.BOLD_FONT, theme.WHITE, "right"))
        subtitle_style = TextStyle(9, color=theme.HEADER_SECONDARY_TEXT, alignment="right")
        self.draw_line(self.subtitle, bottom + 7 * mm, subtitle_style)

        if self.footer is not None:
            self.canvas.draw_text(self.footer, theme.MARGIN, 9 * mm, theme.CONTENT_WIDTH - 20 * mm, LABEL_STYLE)
            self.draw_line(f"Página {self.canvas.getPageNumber()}", 9 * mm, replace(LABEL_STYLE, alignment="right"))
        self.y = bottom - 6 * mm

    def draw_line(self, text: str, y: float, style: TextStyle) -> None:
        self.canvas.draw_text(text, theme.MARGIN, y, theme.CONTENT_WIDTH, style)

    def has_space(self, height: float) -> bool:
        return self.y - height >= FOOTER_HEIGHT

    def ensure_space(self, height: float) -> None:
        if not self.has_space(height):
            self.canvas.showPage()
            self.start_page()

    def write_heading(self, text: str) -> None:
        self.ensure_space(10 * mm + 2 * ROW_HEIGHT)
        self.draw_line(text, self.y - 7 * mm, HEADING_STYLE)
        self.y -= 10 * mm

    def write_paragraph(self, text: str) -> None:
        self.y -= 1.5 * mm
        for line in simpleSplit(text, BODY_STYLE.font, BODY_STYLE.size, theme.CONTENT_WIDTH):
            self.ensure_space(4.4 * mm)
            self.y -= 4.4 * mm
            self.draw_line(line, self.y + 1 * mm, replace(BODY_STYLE, color=theme.SECONDARY_TEXT))

    def write_fields(self, *fields: Field) -> None:
        self.ensure_space(FIELD_HEIGHT)
        self.draw_fields(fields, theme.MARGIN, self.y - 3 * mm, VALUE_STYLE)
        self.y -= FIELD_HEIGHT

    def write_figures(self, *fields: Field) -> None:
        """Write the document's main figures on a tinted panel."""
        height = 18 * mm
        self.ensure_space(height)
        self.canvas.setFillColor(theme.BACKGROUND)
        self.canvas.roundRect(theme.MARGIN, self.y - height, theme.CONTENT_WIDTH, height, 3 * mm, stroke=0, fill=1)
        self.draw_fields(fields, theme.MARGIN + 4 * mm, self.y - 6.3 * mm, FIGURE_STYLE)
        self.y -= height + 4 * mm

    def draw_fields(self, fields: Sequence[Field], x: float, label_y: float, value_style: TextStyle) -> None:
        for field in fields:
            width = field.width * theme.CONTENT_WIDTH
            self.canvas.draw_text(field.label, x, label_y, width - 6 * mm, LABEL_STYLE)
            self.canvas.draw_text(field.value, x, label_y - value_style.size * 1.25, width - 6 * mm, value_style)
            x += width

    def write_table(self, columns: Sequence[Column], rows: Sequence[Row]) -> None:
        """The header row repeats on each page."""
        header = Row([column.label for column in columns], theme.SECONDARY_TEXT, theme.BOLD_FONT)
        self.write_row(columns, header)
        for row in rows:
            if not self.has_space(ROW_HEIGHT):
                self.write_row(columns, header)
            self.write_row(columns, row)

    def write_row(self, columns: Sequence[Column], row: Row) -> None:
        self.ensure_space(ROW_HEIGHT)
        self.y -= ROW_HEIGHT
        x = theme.MARGIN
        for column, cell in zip(columns, row.cells, strict=True):
            width = column.width * theme.CONTENT_WIDTH
            style = TextStyle(BODY_STYLE.size, row.font, row.color, column.alignment)
            self.canvas.draw_text(cell, x, self.y + 1.8 * mm, width, style)
            x += width
        self.canvas.setStrokeColor(theme.DIVIDER)
        self.canvas.setLineWidth(0.5)
        self.canvas.line(theme.MARGIN, self.y, theme.RIGHT_EDGE, self.y)

    def get_pdf_bytes(self) -> bytes:
        return self.canvas.get_pdf_bytes()
