from alecrim.appointments.models import AppointmentModel
from alecrim.appointments.schemas import Appointment, AppointmentValues
from alecrim.records.resource import Resource

APPOINTMENTS = Resource(
    name="appointments",
    model=AppointmentModel,
    values_schema=AppointmentValues,
    record_schema=Appointment,
    is_shared_with_patient=True,
)
