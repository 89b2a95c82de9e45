"""API entry point: `uvicorn --factory alecrim.main:create_app`."""

import gc

from fastapi import FastAPI

from alecrim import health
from alecrim.account.router import router as account_router
from alecrim.activity.router import router as activity_router
from alecrim.auth.reset_router import router as password_reset_router
from alecrim.auth.router import router as auth_router
from alecrim.body_limits import BodyLimitMiddleware
from alecrim.companion.router import router as companion_router
from alecrim.consultations.router import router as consultations_router
from alecrim.errors import ErrorBody, register_error_handlers
from alecrim.foods.router import router as foods_router
from alecrim.invites.router import router as invites_router
from alecrim.logs import RequestLogMiddleware, configure_logging
from alecrim.records.router import create_record_router
from alecrim.resources import WRITABLE_RESOURCES
from alecrim.response_headers import DefaultHeadersMiddleware
from alecrim.services import create_services
from alecrim.settings import Settings
from alecrim.sync.router import router as sync_router


def create_api() -> FastAPI:
    """Build the routes, which need no settings."""
    app = FastAPI(
        title="Alecrim",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        openapi_url=None,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody}},
    )
    register_error_handlers(app)
    # The last middleware added is the first to see a request.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    # Routes are matched in this order, so the most frequent ones come first.
    for router in (
        sync_router,
        *map(create_record_router, WRITABLE_RESOURCES),
        health.router,
        auth_router,
        password_reset_router,
        account_router,
        foods_router,
        invites_router,
        activity_router,
        companion_router,
        consultations_router,
    ):
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    """uvicorn passes no settings: they come from the environment, and the process is set up."""
    app = create_api()
    app.state.services = create_services(settings or Settings())
    if settings is None:
        configure_logging()
        # The previous process may have stopped with a compaction pending.
        app.state.services.database.compactor.schedule_compaction()
        # A feed page triggers full collections, which need not scan the modules and schemas.
        gc.freeze()
    return app
