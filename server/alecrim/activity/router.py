from fastapi import APIRouter

router = APIRouter(prefix="/activity", tags=["activity"])
