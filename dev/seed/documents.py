"""Small drawn images in place of photographed documents."""

from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageDraw

from cotalume.database.documents import Document
from cotalume.domain.documents import DocumentKind, DocumentUpload
from cotalume.services.documents import upload_document

TITLES_BY_KIND = {
    DocumentKind.ID_FRONT: "Identidade (frente)",
    DocumentKind.ID_BACK: "Identidade (verso)",
    DocumentKind.ADDRESS_PROOF: "Conta de luz",
}


def draw_document_image(kind: DocumentKind) -> bytes:
    image = Image.new("RGB", (640, 420), "#D9D2C5")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((30, 30, 610, 390), radius=20, fill="#F7FAF6")
    draw.text((60, 56), TITLES_BY_KIND[kind], fill="#073B32", font_size=34)
    draw.text((60, 340), "EXEMPLO SEM VALIDADE", fill="#566661", font_size=20)

    lines_x = 60
    if kind == DocumentKind.ID_FRONT:
        draw.rectangle((60, 126, 210, 310), fill="#DDF1EA")
        draw.ellipse((100, 156, 170, 226), fill="#8FB5A9")
        draw.pieslice((72, 240, 198, 380), start=180, end=360, fill="#8FB5A9")
        lines_x = 240
    for index, end_x in enumerate((580, 480, 540, 420)):
        y = 134 + index * 50
        draw.rounded_rectangle((lines_x, y, end_x, y + 18), radius=9, fill="#CBD6D1")

    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def create_documents(seller_id: UUID) -> list[Document]:
    return [
        upload_document(seller_id, DocumentUpload(uuid4(), kind, f"IMG_{index:04d}.jpg", draw_document_image(kind)))
        for index, kind in enumerate(TITLES_BY_KIND, start=1)
    ]
