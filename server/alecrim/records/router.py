"""The list, read, write and delete routes that every resource has."""

from typing import Annotated, Any, cast

from fastapi import APIRouter, Header, Query, Response
from pydantic import create_model
from pydantic.alias_generators import to_snake
from sqlalchemy.orm import Session

from alecrim.auth.dependencies import Nutritionist, NutritionistWriter
from alecrim.records import service
from alecrim.records.resource import Resource
from alecrim.records.schemas import Page
from alecrim.responses import create_json_response
from alecrim.schemas import ApiModel, Instant, RecordId
from alecrim.services import AppServices
from alecrim.sync.idempotency import claim_idempotency_key

MAXIMUM_PAGE_SIZE = 200

IdempotencyKey = Annotated[str | None, Header(min_length=1, max_length=100)]


def create_record_router(resource: Resource[Any]) -> APIRouter:
    path = to_snake(resource.name).replace("_", "-")
    router = APIRouter(prefix=f"/{path}", tags=[path])
    record_schema = resource.record_schema
    # The schemas are chosen at run time, which mypy cannot follow.
    body_schema = create_model(
        f"{record_schema.__name__}Write",
        __base__=resource.values_schema,
        base_values=(resource.values_schema | None, None),
        saved_at=(Instant | None, None),
    )

    @router.get("", response_model=Page[record_schema])  # type: ignore[valid-type]
    def list_records(
        user: Nutritionist,
        services: AppServices,
        patient_id: Annotated[RecordId | None, Query(alias="patientId")] = None,
        cursor: RecordId | None = None,
        limit: Annotated[int, Query(ge=1, le=MAXIMUM_PAGE_SIZE)] = 100,
    ) -> object:
        with services.database.begin_read() as session:
            records = service.list_records(
                session,
                resource.model,
                user.user_id,
                patient_id=patient_id,
                cursor=cursor or "",
                limit=limit + 1,
            )
            items = [record_schema.model_validate(record) for record in records[:limit]]
        next_cursor = records[limit - 1].id if len(records) > limit else None
        return {"items": items, "next_cursor": next_cursor}

    @router.get("/{id}", response_model=record_schema)
    def get_record(id: RecordId, user: Nutritionist, services: AppServices) -> object:
        with services.database.begin_read() as session:
            record = service.get_owned_record(session, resource.model, user.user_id, id)
            return record_schema.model_validate(record)

    @router.put("/{id}", response_model=record_schema)
    async def put_record(
        id: RecordId,
        body: body_schema,
        writer: NutritionistWriter,
        idempotency_key: IdempotencyKey = None,
    ) -> Response:
        """A repeated Idempotency-Key changes nothing; it answers 204 if the record is gone."""

        def save_once(session: Session, owner_id: str) -> Response:
            if claim_idempotency_key(session, owner_id, idempotency_key):
                base_values = body.base_values  # type: ignore[attr-defined]
                service.set_saved_at(session, body.saved_at)  # type: ignore[attr-defined]
                values = cast(ApiModel, body)
                record = service.put_record(session, resource, owner_id, id, values, base_values)
            else:
                record = session.get(resource.model, id)
                if record is None or record.owner_id != owner_id:
                    return Response(status_code=204)
            return create_json_response(record_schema.model_validate(record))

        return await writer.run_write(save_once)

    async def delete_record(
        id: RecordId,
        writer: NutritionistWriter,
        idempotency_key: IdempotencyKey = None,
    ) -> None:
        def delete_once(session: Session, owner_id: str) -> None:
            if claim_idempotency_key(session, owner_id, idempotency_key):
                record = service.get_owned_record(session, resource.model, owner_id, id)
                service.delete_record(session, resource, record)

        await writer.run_write(delete_once)

    if resource.is_deletable:
        router.delete("/{id}", status_code=204)(delete_record)
    return router
