from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field

from alecrim.profiles.schemas import Currency, ProfileValues, TimeZone
from alecrim.schemas import ApiModel, Instant, Name, ShortText, constrain_text

MINIMUM_PASSWORD_LENGTH = 8
MAXIMUM_PASSWORD_BYTES = 72

Role = Literal["nutritionist", "patient"]
Language = Literal["en", "pt-BR"]


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAXIMUM_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAXIMUM_PASSWORD_BYTES} bytes in UTF-8")
    return password


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[
    str, Field(max_length=MAXIMUM_PASSWORD_BYTES), AfterValidator(check_password_size)
]
NewPassword = Annotated[
    str,
    Field(min_length=MINIMUM_PASSWORD_LENGTH, max_length=MAXIMUM_PASSWORD_BYTES),
    AfterValidator(check_password_size),
]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    name: Name
    role: Role
    invite_code: ShortText | None = None
    time_zone: TimeZone = "UTC"
    currency: Currency = "BRL"


class SignInRequest(ApiModel):
    email: Email
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: Annotated[str, constrain_text(1000)]


class ResetRequest(ApiModel):
    email: Email
    language: Language = "en"


class Account(ProfileValues):
    id: str
    role: Role
    email: str
    created_at: Instant


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPair):
    user: Account
