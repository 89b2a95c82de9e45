from fastapi import APIRouter

router = APIRouter(prefix="/foods", tags=["foods"])
