"""Builds a MIME message from content, so that every e-mail shares one branded layout."""

from collections.abc import Sequence
from dataclasses import dataclass
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from cotalume.domain.administrator import Administrator
from cotalume.domain.clock import get_current_time
from cotalume.domain.formatting import format_cnpj

templates = Environment(
    loader=PackageLoader("cotalume.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters["format_cnpj"] = format_cnpj


@dataclass(frozen=True)
class EmailCard:
    """A highlighted box: a caption, a large figure, labelled rows and a line to copy."""

    caption: str
    figure: str
    rows: Sequence[tuple[str, str]] = ()
    copyable_line: str | None = None


@dataclass(frozen=True)
class PdfAttachment:
    filename: str
    content: bytes


@dataclass(frozen=True)
class EmailContent:
    """Plain text only: the HTML layout escapes every value."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    cards: Sequence[EmailCard] = ()
    notes: Sequence[str] = ()
    attachments: Sequence[PdfAttachment] = ()


def build_message(content: EmailContent, recipient: str, sender: str, administrator: Administrator) -> EmailMessage:
    sender_address = Address(administrator.name, addr_spec=sender)
    message = EmailMessage(policy.SMTP.clone(cte_type="7bit"))
    message["From"] = sender_address
    message["To"] = recipient
    message["Reply-To"] = administrator.email
    message["Subject"] = content.subject
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=sender_address.domain)

    context = {"content": content, "administrator": administrator}
    message.set_content(templates.get_template("layout.txt").render(context))
    message.add_alternative(templates.get_template("layout.html").render(context), subtype="html")
    for attachment in content.attachments:
        message.add_attachment(attachment.content, "application", "pdf", filename=attachment.filename)
    return message
