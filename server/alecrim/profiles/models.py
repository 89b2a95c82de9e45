from decimal import Decimal

from sqlalchemy.orm import Mapped

from alecrim.records.models import RecordModel


class ProfileModel(RecordModel):
    """A user's name and settings. Its id is the user's id."""

    __tablename__ = "profiles"

    name: Mapped[str]
    register_number: Mapped[str]
    default_price: Mapped[Decimal]
    default_duration_min: Mapped[int]
    currency: Mapped[str]
    time_zone: Mapped[str]
    pix_key: Mapped[str]
    pix_city: Mapped[str]
