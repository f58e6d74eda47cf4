"""The public application. It has no route that writes."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI, Request, Response, status
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from fastapi.staticfiles import StaticFiles
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncEngine
from starlette.types import Scope

from sprueline_catalog.api.routes import router
from sprueline_catalog.database import create_read_engine
from sprueline_catalog.image_store import IMAGE_URI_PREFIX
from sprueline_catalog.settings import ApiSettings

TITLE = "Sprueline catalog"
VERSION = "1.0.0"
RETRY_AFTER_SECONDS = 5

logger = logging.getLogger(__name__)


class ImmutableStaticFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response


async def handle_database_error(_request: Request, error: Exception) -> Response:
    # The driver's message can quote the search text, so only the error's class is logged.
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    logger.error("Database request failed with %s", type(cause).__name__)
    return JSONResponse(
        {"detail": "The catalog database is unavailable."},
        status.HTTP_503_SERVICE_UNAVAILABLE,
        {"Retry-After": str(RETRY_AFTER_SECONDS)},
    )


def create_app(settings: ApiSettings | None = None) -> FastAPI:
    settings = settings or ApiSettings()

    @asynccontextmanager
    async def manage_engine(_app: FastAPI) -> AsyncIterator[dict[str, AsyncEngine]]:
        engine = create_read_engine(settings)
        yield {"engine": engine}
        await engine.dispose()

    # The interactive documentation is off because it loads scripts from a third party.
    app = FastAPI(title=TITLE, version=VERSION, lifespan=manage_engine, docs=None)
    app.include_router(router)
    settings.image_directory.mkdir(parents=True, exist_ok=True)
    app.mount(IMAGE_URI_PREFIX, ImmutableStaticFiles(directory=settings.image_directory))
    app.add_exception_handler(exc.DBAPIError, handle_database_error)
    app.add_exception_handler(exc.TimeoutError, handle_database_error)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_headers=["If-None-Match"],
            expose_headers=["ETag"],
        )
    return app


def build_openapi_schema() -> dict[str, Any]:
    app = FastAPI(title=TITLE, version=VERSION)
    app.include_router(router)
    return app.openapi()
