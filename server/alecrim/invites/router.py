from fastapi import APIRouter

router = APIRouter(prefix="/invites", tags=["invites"])
