from alecrim.auth.schemas import NewPassword, Password
from alecrim.schemas import ApiModel


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class AccountDeletionRequest(ApiModel):
    password: Password
