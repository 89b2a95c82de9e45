from fastapi import Response

from alecrim.schemas import ApiModel


def create_json_response(body: ApiModel) -> Response:
    """For the sync routes: FastAPI would validate body again, in one more pool thread."""
    return Response(body.model_dump_json(by_alias=True), media_type="application/json")
