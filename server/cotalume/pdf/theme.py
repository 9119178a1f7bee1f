"""The brand's fonts, colours and page geometry."""

from pathlib import Path

from reportlab import rl_config
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"

BLACK = HexColor("#000000")
WHITE = HexColor("#FFFFFF")
TEXT = HexColor("#10201B")
SECONDARY_TEXT = HexColor("#566661")
DIVIDER = HexColor("#E1E8E5")
BACKGROUND = HexColor("#F3F6F4")
HEADER = HexColor("#073B32")
HEADER_SECONDARY_TEXT = HexColor("#B5D6CC")
ACCENT = HexColor("#F2C14E")
ERROR = HexColor("#B3261E")

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 10 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
RIGHT_EDGE = PAGE_WIDTH - MARGIN

# Binary streams are smaller and faster to write than ASCII85.
rl_config.useA85 = 0
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, str(Path(__file__).parent / "fonts" / f"{font_name}.ttf"), asciiReadable=False))
