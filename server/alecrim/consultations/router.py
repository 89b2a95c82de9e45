from fastapi import APIRouter

router = APIRouter(prefix="/consultations", tags=["consultations"])
