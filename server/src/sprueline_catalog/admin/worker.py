"""The Celery application that runs uploaded imports."""

from uuid import UUID

from celery import Celery
from sqlalchemy.exc import OperationalError

from sprueline_catalog.admin.jobs import ImportJob, JobState, JobStore
from sprueline_catalog.imports.importer import import_path
from sprueline_catalog.imports.writer import open_writer
from sprueline_catalog.settings import QueueSettings

IMPORT_TASK_NAME = "import_upload"
# Without a limit, a file that exhausts a worker's memory would be delivered forever.
MAXIMUM_ATTEMPT_COUNT = 5
RETRY_BACKOFF_SECONDS = 15


def create_celery_app(settings: QueueSettings) -> Celery:
    app = Celery("sprueline_catalog", broker=str(settings.redis_url), set_as_current=False)
    app.conf.update(
        # A message stays in Redis until its import ends, so a killed worker's job runs again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "visibility_timeout": settings.job_redelivery_seconds,
            # Look for abandoned messages at every sweep, not at every tenth.
            "unacked_restore_throttle": 1,
        },
    )

    @app.task(
        name=IMPORT_TASK_NAME,
        shared=False,
        autoretry_for=[OperationalError],
        max_retries=MAXIMUM_ATTEMPT_COUNT,
        retry_backoff=RETRY_BACKOFF_SECONDS,
    )
    def import_upload(job_id: str) -> None:
        run_job(settings, UUID(job_id))

    return app


def run_job(settings: QueueSettings, job_id: UUID) -> None:
    jobs = JobStore(settings)
    job = jobs.find_job(job_id)
    if job is None or job.state in {JobState.COMPLETED, JobState.FAILED}:
        return
    if job.attempt_count >= MAXIMUM_ATTEMPT_COUNT:
        job.error = f"Stopped after {job.attempt_count} attempts. {job.error or ''}".strip()
        end_job(jobs, job, JobState.FAILED)
        return
    try:
        import_job_file(settings, jobs, job)
    except OperationalError:
        job.state = JobState.QUEUED
        job.error = "The database is unavailable."
        jobs.save_job(job)
        raise
    except Exception as error:
        job.error = f"{type(error).__name__}: {error}"
        end_job(jobs, job, JobState.FAILED)
        raise
    end_job(jobs, job, JobState.COMPLETED)


def import_job_file(settings: QueueSettings, jobs: JobStore, job: ImportJob) -> None:
    def save_progress(processed_count: int, total_count: int) -> None:
        job.processed_count = processed_count
        job.total_count = total_count
        jobs.save_job(job)

    job.state = JobState.RUNNING
    job.attempt_count += 1
    job.error = None
    jobs.save_job(job)
    with open_writer(settings) as writer:
        job.report = import_path(writer, jobs.get_upload_path(job), save_progress)


def end_job(jobs: JobStore, job: ImportJob, state: JobState) -> None:
    job.state = state
    jobs.save_job(job)
    jobs.delete_upload(job)
