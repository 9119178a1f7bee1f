from cotalume.database.emails import OutgoingEmail
from cotalume.domain.emails import EmailStatus
from tests.factories.base import ModelFactory


class FailedEmailFactory(ModelFactory):
    class Meta:
        model = OutgoingEmail

    recipient = "marina@example.com"
    subject = "Seu boleto"
    message = b"Subject: Seu boleto\r\n\r\nTexto.\r\n"
    status = EmailStatus.FAILED
    attempt_count = 6
    last_error = "SMTPDataError(451, b'Try again')"
