from typing import Literal

from pydantic import model_validator

from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import ApiModel, CalendarDate, Money, RecordId

PaymentStatus = Literal["pending", "paid", "overdue"]


class PaymentValues(ApiModel):
    patient_id: RecordId
    appointment_id: RecordId | None = None
    amount: Money
    due_date: CalendarDate
    paid_date: CalendarDate | None = None
    method: Literal["pix", "cash", "card", "transfer"] | None = None

    @model_validator(mode="before")
    @classmethod
    def require_paid_date(cls, body: object) -> object:
        """status is read-only, but ignoring "paid" would report success and leave a debt."""
        if not isinstance(body, dict):
            return body
        paid_date = body.get("paidDate") or body.get("paid_date")
        if body.get("status") == "paid" and not paid_date:
            raise ValueError('status "paid" requires paidDate')
        return body


class Payment(PaymentValues, RecordMetadata):
    status: PaymentStatus
