"""Every kind of record that the change feed carries."""

from typing import Any

from alecrim.activity.service import ACTIVITY_DAYS
from alecrim.appointments.service import APPOINTMENTS
from alecrim.assessments.service import ASSESSMENTS
from alecrim.consultations.service import CONSULTATIONS
from alecrim.foods.service import FOODS
from alecrim.patients.service import PATIENTS
from alecrim.payments.service import PAYMENTS
from alecrim.plans.service import PLAN_TEMPLATES, PLANS
from alecrim.profiles.service import PROFILES
from alecrim.records.resource import Resource

WRITABLE_RESOURCES: list[Resource[Any]] = [
    PROFILES,
    PATIENTS,
    FOODS,
    PLANS,
    PLAN_TEMPLATES,
    ASSESSMENTS,
    APPOINTMENTS,
    PAYMENTS,
    CONSULTATIONS,
]
RESOURCES_BY_NAME: dict[str, Resource[Any]] = {
    resource.name: resource for resource in [*WRITABLE_RESOURCES, ACTIVITY_DAYS]
}
