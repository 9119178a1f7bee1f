"""Submitted sales. The seller's phone generates the id."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cotalume.database.base import Entity
from cotalume.database.columns import JsonSnapshot
from cotalume.database.contracts import Contract
from cotalume.database.documents import Document
from cotalume.database.emails import OutgoingEmail
from cotalume.database.quotas import Group, Quota
from cotalume.database.reservations import Reservation
from cotalume.database.slips import Slip
from cotalume.database.users import User
from cotalume.domain.clock import get_current_time
from cotalume.domain.documents import DocumentKind
from cotalume.domain.emails import EmailStatus
from cotalume.domain.formatting import format_quotas_label, format_short_id
from cotalume.domain.parsing import MAX_REASON_LENGTH
from cotalume.domain.sales import SaleClient, SaleStatus
from cotalume.domain.slips import SlipType


class Sale(Entity):
    __tablename__ = "sales"
    __table_args__ = (Index(None, "seller_id", "created_at"),)

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reservation_id: Mapped[UUID] = mapped_column(ForeignKey("reservations.id"))
    client: Mapped[SaleClient] = mapped_column(JsonSnapshot(SaleClient))
    status: Mapped[SaleStatus] = mapped_column(default=SaleStatus.SUBMITTED, index=True)
    reject_reason: Mapped[str | None] = mapped_column(String(MAX_REASON_LENGTH))
    # The latest proposal e-mail. It is empty only inside the transaction that submits the sale.
    email_id: Mapped[UUID | None] = mapped_column(ForeignKey("outgoing_emails.id"))
    accepted_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_at: Mapped[datetime | None]

    seller: Mapped[User] = relationship()
    reservation: Mapped[Reservation] = relationship()
    email: Mapped[OutgoingEmail] = relationship()
    contracts: Mapped[list[Contract]] = relationship()
    documents: Mapped[list[Document]] = relationship()
    slips: Mapped[list[Slip]] = relationship(secondary="contracts", order_by=Slip.issued_at, viewonly=True)

    @property
    def proposal_number(self) -> str:
        return format_short_id(self.id)

    @property
    def group(self) -> Group:
        return self.reservation.group

    @property
    def sorted_contracts(self) -> list[Contract]:
        return sorted(self.contracts, key=lambda contract: contract.quota.number)

    @property
    def quotas(self) -> list[Quota]:
        return [contract.quota for contract in self.sorted_contracts]

    @property
    def quotas_label(self) -> str:
        return format_quotas_label(self.group.code, [quota.number for quota in self.quotas])

    @property
    def total_credit_value_cents(self) -> int:
        return self.group.credit_value_cents * len(self.contracts)

    @property
    def sorted_documents(self) -> list[Document]:
        kinds = list(DocumentKind)
        return sorted(self.documents, key=lambda document: (kinds.index(document.kind), document.uploaded_at))

    @property
    def first_slips(self) -> list[Slip]:
        """The latest first slip of each quota."""
        slips_by_contract = {slip.contract_id: slip for slip in self.slips if slip.type == SlipType.FIRST}
        return [slips_by_contract[contract.id] for contract in self.sorted_contracts]

    @property
    def email_status(self) -> EmailStatus:
        """The seller sees a failure from the first failed attempt, while the automatic retries continue."""
        is_retrying = self.email.status == EmailStatus.QUEUED and self.email.attempt_count > 0
        return EmailStatus.FAILED if is_retrying else self.email.status
