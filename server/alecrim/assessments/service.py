from sqlalchemy.orm import Session

from alecrim.assessments.models import AssessmentModel
from alecrim.assessments.schemas import Assessment, AssessmentValues
from alecrim.errors import InvalidInputError
from alecrim.records.resource import FieldValues, Resource


def check_lean_mass(
    _session: Session, assessment: AssessmentModel, _previous: FieldValues | None
) -> None:
    if assessment.lean_mass_kg is not None and assessment.lean_mass_kg > assessment.weight_kg:
        raise InvalidInputError(
            f"leanMassKg {assessment.lean_mass_kg} exceeds weightKg {assessment.weight_kg}",
            fields={"leanMassKg": "exceeds weightKg"},
        )


ASSESSMENTS = Resource(
    name="assessments",
    model=AssessmentModel,
    values_schema=AssessmentValues,
    record_schema=Assessment,
    apply_rules=check_lean_mass,
)
