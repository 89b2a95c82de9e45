from typing import Literal

from alecrim.records.schemas import RecordMetadata
from alecrim.schemas import ApiModel, CalendarDate, Money, RecordId


class PaymentValues(ApiModel):
    patient_id: RecordId
    appointment_id: RecordId | None = None
    amount: Money
    due_date: CalendarDate
    paid_date: CalendarDate | None = None
    method: Literal["pix", "cash", "card", "transfer"] | None = None


class Payment(PaymentValues, RecordMetadata):
    pass
