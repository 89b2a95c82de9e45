from fastapi import APIRouter

router = APIRouter(prefix="/companion", tags=["companion"])
