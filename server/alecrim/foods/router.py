from typing import Annotated

from fastapi import APIRouter, Depends, Query

from alecrim.auth.dependencies import Nutritionist
from alecrim.errors import InvalidInputError
from alecrim.foods import import_service
from alecrim.foods.import_schemas import ColumnMapping, FoodImportPreview, FoodImportResult
from alecrim.foods.uploads import UPLOAD_OPENAPI, read_uploaded_file
from alecrim.services import AppServices

SAMPLE_FOOD_COUNT = 3
# Other writers get the database between batches. Importing again completes an interrupted import.
IMPORT_BATCH_SIZE = 250

FileContent = Annotated[bytes, Depends(read_uploaded_file)]
MappingQuery = Annotated[ColumnMapping, Query()]

router = APIRouter(prefix="/foods", tags=["foods"])


@router.post("/import/preview", openapi_extra=UPLOAD_OPENAPI)
def preview_food_import(
    user: Nutritionist, services: AppServices, content: FileContent, mapping: MappingQuery
) -> FoodImportPreview:
    """Report what importing the CSV, XLSX or XLS file would do. Nothing is stored."""
    parsed = import_service.parse_file(content, mapping)
    foods = parsed.rows.foods
    with services.database.begin_read() as session:
        new_count = len(import_service.select_new_foods(session, user.user_id, foods))
    return FoodImportPreview(
        size_bytes=len(content),
        row_count=len(parsed.table.body_rows),
        columns=import_service.describe_columns(parsed.table),
        mapping=parsed.mapping,
        is_mapping_complete=parsed.mapping.is_complete,
        blank_macro_count=parsed.rows.blank_macro_count,
        sample_foods=foods[:SAMPLE_FOOD_COUNT],
        new_count=new_count,
        existing_count=len(foods) - new_count,
        skipped_rows=parsed.rows.skipped_rows,
    )


@router.post("/import", openapi_extra=UPLOAD_OPENAPI)
def import_foods(
    user: Nutritionist, services: AppServices, content: FileContent, mapping: MappingQuery
) -> FoodImportResult:
    """Create the file's foods, except those whose name is already in the library."""
    parsed = import_service.parse_file(content, mapping)
    if not parsed.mapping.is_complete:
        message = "The mapping needs distinct name, energy and macro columns, a unit and a serving"
        raise InvalidInputError(message, code="incomplete_mapping")
    foods = parsed.rows.foods
    new_count = 0
    for start in range(0, len(foods), IMPORT_BATCH_SIZE):
        with services.database.begin_write() as session:
            batch = foods[start : start + IMPORT_BATCH_SIZE]
            new_count += import_service.create_new_foods(session, user.user_id, batch)
    return FoodImportResult(
        new_count=new_count,
        existing_count=len(foods) - new_count,
        skipped_rows=parsed.rows.skipped_rows,
    )
