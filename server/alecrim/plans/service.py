from sqlalchemy import select
from sqlalchemy.orm import Session

from alecrim.errors import ConflictError, NotFoundError
from alecrim.foods.models import FoodModel
from alecrim.plans.models import PlanModel, PlanTemplateModel
from alecrim.plans.schemas import Plan, PlanTemplate, PlanTemplateValues, PlanValues
from alecrim.records.resource import FieldValues, Resource
from alecrim.records.service import publish_record


def find_active_plan(session: Session, patient_id: str) -> PlanModel | None:
    query = select(PlanModel).where(PlanModel.patient_id == patient_id, PlanModel.is_active)
    return session.scalar(query)


def check_food_ownership(
    session: Session, plan: PlanModel | PlanTemplateModel, _previous: FieldValues | None
) -> None:
    """Refuse another owner's foodId. A deleted or reference food is valid: items are snapshots."""
    food_ids = {
        portion["food_id"]
        for meal in plan.meals
        for item in meal["items"]
        for portion in [item, *item["substitutions"]]
    }
    foreign_food_id = session.scalar(
        select(FoodModel.id).where(FoodModel.id.in_(food_ids), FoodModel.owner_id != plan.owner_id)
    )
    if foreign_food_id is not None:
        raise NotFoundError(f"Record {foreign_food_id} of foods does not exist")


def create_plan_version(session: Session, plan: PlanModel, previous: FieldValues | None) -> None:
    """Number a new plan in arrival order and make it the patient's only active plan."""
    if previous is not None:
        raise ConflictError(f"Plan {plan.id} is read-only; use a new id", code="plan_immutable")
    check_food_ownership(session, plan, previous)
    active_plan = find_active_plan(session, plan.patient_id)
    if active_plan is not None:
        active_plan.is_active = False
        publish_record(session, PLANS, active_plan)
    plan.version = active_plan.version + 1 if active_plan else 1
    plan.is_active = True


PLANS: Resource[PlanModel] = Resource(
    name="plans",
    model=PlanModel,
    values_schema=PlanValues,
    record_schema=Plan,
    apply_rules=create_plan_version,
    is_deletable=False,
    is_shared_with_patient=True,
    feed_weight=24,
)
PLAN_TEMPLATES: Resource[PlanTemplateModel] = Resource(
    name="planTemplates",
    model=PlanTemplateModel,
    values_schema=PlanTemplateValues,
    record_schema=PlanTemplate,
    apply_rules=check_food_ownership,
    feed_weight=24,
)
