from alecrim.schemas import ApiModel, Instant, RecordId, ShortText


class InviteRequest(ApiModel):
    patient_id: RecordId


class Invite(ApiModel):
    code: str
    expires_at: Instant


class RedeemRequest(ApiModel):
    code: ShortText
