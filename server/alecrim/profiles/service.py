from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from alecrim.columns import get_current_time
from alecrim.errors import NotFoundError
from alecrim.profiles.models import ProfileModel
from alecrim.profiles.schemas import Profile, ProfileValues
from alecrim.records.resource import FieldValues, Resource


def get_practice_time_zone(session: Session, owner_id: str) -> ZoneInfo:
    return ZoneInfo(session.get_one(ProfileModel, owner_id).time_zone)


def get_practice_date(session: Session, owner_id: str) -> date:
    """Return today's date in the practice time zone."""
    return get_current_time().astimezone(get_practice_time_zone(session, owner_id)).date()


def check_profile_id(
    _session: Session, profile: ProfileModel, _previous: FieldValues | None
) -> None:
    if profile.id != profile.owner_id:
        raise NotFoundError(f"Profile id {profile.id} is not the id of the signed-in user")


PROFILES = Resource(
    name="profiles",
    model=ProfileModel,
    values_schema=ProfileValues,
    record_schema=Profile,
    apply_rules=check_profile_id,
    is_deletable=False,
)
