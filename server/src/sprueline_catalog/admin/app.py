"""The operators' application, which queues uploaded files for import."""

import re
import secrets
from collections.abc import Awaitable, Callable
from pathlib import PureWindowsPath
from uuid import UUID

from fastapi import FastAPI, HTTPException, Request, Response, UploadFile, status
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from sprueline_catalog import limits
from sprueline_catalog.admin.jobs import ImportJob, JobStore
from sprueline_catalog.admin.worker import IMPORT_TASK_NAME, create_celery_app
from sprueline_catalog.imports.errors import InvalidInputError
from sprueline_catalog.imports.files import check_byte_count
from sprueline_catalog.imports.importer import KIT_LIST_SUFFIXES
from sprueline_catalog.settings import AdminSettings

BYTE_LIMITS_BY_SUFFIX = dict.fromkeys(KIT_LIST_SUFFIXES, limits.CSV_BYTE_COUNT) | {
    ".zip": limits.KIT_ARCHIVE_BYTE_COUNT
}
MULTIPART_OVERHEAD_BYTE_COUNT = limits.MEGABYTE
FILE_STEM_LENGTH = 60


def create_admin_app(settings: AdminSettings | None = None) -> FastAPI:
    settings = settings or AdminSettings()
    jobs = JobStore(settings)
    celery_app = create_celery_app(settings)
    expected_header = f"Bearer {settings.admin_token.get_secret_value()}".encode()
    app = FastAPI(
        title="Sprueline catalog administration",
        docs=None,
        max_body_size=limits.KIT_ARCHIVE_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT,
    )
    app.add_exception_handler(RedisError, handle_queue_error)
    app.add_exception_handler(BrokerError, handle_queue_error)

    # A dependency would run only after the whole upload had been written to disk.
    @app.middleware("http")
    async def require_token(
        request: Request, call_next: Callable[[Request], Awaitable[Response]]
    ) -> Response:
        header = request.headers.get("Authorization", "").encode()
        if secrets.compare_digest(header, expected_header):
            return await call_next(request)
        return JSONResponse(
            {"detail": "The Authorization header must be Bearer followed by ADMIN_TOKEN."},
            status.HTTP_401_UNAUTHORIZED,
            {"WWW-Authenticate": "Bearer"},
        )

    @app.post("/imports", status_code=status.HTTP_202_ACCEPTED)
    def queue_import(file: UploadFile, response: Response) -> ImportJob:
        job = jobs.create_job(check_upload(file), file.file)
        try:
            celery_app.send_task(IMPORT_TASK_NAME, [str(job.id)])
        except BrokerError:
            jobs.delete_upload(job)
            raise
        response.headers["Location"] = f"/imports/{job.id}"
        return job

    @app.get("/imports/{job_id}")
    def get_import(job_id: UUID) -> ImportJob:
        job = jobs.find_job(job_id)
        if job is None:
            raise HTTPException(status.HTTP_404_NOT_FOUND, f"No import job has id {job_id}.")
        return job

    return app


def check_upload(file: UploadFile) -> str:
    """Refuse a file of the wrong type or size, and return a name that is safe to store it under."""
    path = PureWindowsPath(file.filename or "")
    suffix = path.suffix.lower()
    if suffix not in BYTE_LIMITS_BY_SUFFIX:
        raise HTTPException(
            status.HTTP_415_UNSUPPORTED_MEDIA_TYPE, "Upload a kit file (.zip) or a kit list (.csv)."
        )
    try:
        check_byte_count("file", file.size or 0, BYTE_LIMITS_BY_SUFFIX[suffix])
    except InvalidInputError as error:
        raise HTTPException(status.HTTP_413_CONTENT_TOO_LARGE, str(error)) from error
    return re.sub(r"[^\w-]", "_", path.stem)[:FILE_STEM_LENGTH] + suffix


async def handle_queue_error(_request: Request, _error: Exception) -> Response:
    return JSONResponse(
        {"detail": "The job queue at REDIS_URL is unavailable."},
        status.HTTP_503_SERVICE_UNAVAILABLE,
    )
