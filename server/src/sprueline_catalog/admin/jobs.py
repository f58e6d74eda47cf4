"""An import job's uploaded file and status."""

import shutil
from datetime import timedelta
from enum import StrEnum
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from redis import Redis

from sprueline_catalog.imports.report import ImportReport
from sprueline_catalog.schemas import Record
from sprueline_catalog.settings import QueueSettings

JOB_RETENTION = timedelta(days=7)
REDIS_TIMEOUT_SECONDS = 5


class JobState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


class ImportJob(Record):
    id: UUID
    file_name: str
    state: JobState = JobState.QUEUED
    attempt_count: int = 0
    processed_count: int = 0
    total_count: int | None = None
    report: ImportReport | None = None
    error: str | None = None


class JobStore:
    def __init__(self, settings: QueueSettings) -> None:
        self.redis = Redis.from_url(str(settings.redis_url), socket_timeout=REDIS_TIMEOUT_SECONDS)
        self.key_prefix = f"{settings.redis_key_prefix}job:"
        self.upload_directory = settings.upload_directory

    def create_job(self, file_name: str, content: BinaryIO) -> ImportJob:
        job = ImportJob(id=uuid4(), file_name=file_name)
        self.save_job(job)
        path = self.get_upload_path(job)
        path.parent.mkdir(parents=True)
        with path.open("wb") as output:
            shutil.copyfileobj(content, output)
        return job

    def save_job(self, job: ImportJob) -> None:
        self.redis.set(f"{self.key_prefix}{job.id}", job.model_dump_json(), ex=JOB_RETENTION)

    def find_job(self, job_id: UUID) -> ImportJob | None:
        stored_json = self.redis.get(f"{self.key_prefix}{job_id}")
        return None if stored_json is None else ImportJob.model_validate_json(stored_json)

    def get_upload_path(self, job: ImportJob) -> Path:
        return self.upload_directory / str(job.id) / job.file_name

    def delete_upload(self, job: ImportJob) -> None:
        shutil.rmtree(self.get_upload_path(job).parent, ignore_errors=True)
