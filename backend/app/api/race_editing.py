from fastapi import APIRouter

router = APIRouter(tags=["race editing"])
