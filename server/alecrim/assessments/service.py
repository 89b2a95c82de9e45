from alecrim.assessments.models import AssessmentModel
from alecrim.assessments.schemas import Assessment, AssessmentValues
from alecrim.records.resource import Resource

ASSESSMENTS = Resource(
    name="assessments",
    model=AssessmentModel,
    values_schema=AssessmentValues,
    record_schema=Assessment,
)
