"""Uploads, against real Redis and a real worker process."""

import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager
from io import BytesIO

import pytest
from fastapi.testclient import TestClient
from pydantic import RedisDsn
from redis import Redis
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from sprueline_catalog import limits
from sprueline_catalog.admin.app import create_admin_app
from sprueline_catalog.admin.jobs import JobStore
from sprueline_catalog.admin.worker import MAXIMUM_ATTEMPT_COUNT, run_job
from sprueline_catalog.settings import AdminSettings
from tests.factories import KIT_URL, build_entries, write_zip
from tests.outage import refuse_connections

TOKEN = secrets.token_hex()
TIMEOUT_SECONDS = 90
UNKNOWN_JOB_URL = "/imports/00000000-0000-0000-0000-000000000000"
KIT_LIST = b"name,grade\nAegis,HG\n,MG\n"


@pytest.fixture
def admin_settings(settings, tmp_path):
    admin_settings = AdminSettings(
        database_url=settings.database_url,
        image_directory=settings.image_directory,
        upload_directory=tmp_path / "uploads",
        redis_key_prefix=f"sprueline-test-{secrets.token_hex(8)}:",
        admin_token=TOKEN,
    )
    yield admin_settings
    with Redis.from_url(str(admin_settings.redis_url)) as redis:
        for key in redis.scan_iter(f"{admin_settings.redis_key_prefix}*"):
            redis.delete(key)


@pytest.fixture
def admin_client(admin_settings):
    return create_admin_client(admin_settings)


@pytest.fixture
def client_without_redis(admin_settings):
    # A socket that is bound but not listening refuses connections, and keeps its port reserved.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = RedisDsn(f"redis://127.0.0.1:{closed_socket.getsockname()[1]}")
        yield create_admin_client(admin_settings.model_copy(update={"redis_url": redis_url}))


@pytest.fixture
def start_worker(admin_settings):
    def start_process(**overrides):
        values = admin_settings.model_dump(mode="json", exclude={"admin_token"}) | overrides
        environment = os.environ | {name.upper(): str(value) for name, value in values.items()}
        command = [sys.executable, "-m", "sprueline_catalog", "worker"]
        worker = subprocess.Popen(command, env=environment, start_new_session=True)
        cleanup.callback(kill_worker, worker)
        return worker

    with ExitStack() as cleanup:
        yield start_process


def create_admin_client(settings):
    return TestClient(create_admin_app(settings), headers={"Authorization": f"Bearer {TOKEN}"})


def kill_worker(worker):
    if worker.poll() is None:
        os.killpg(worker.pid, signal.SIGKILL)
        worker.wait()


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate stayed false for {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def wait_for_completion(admin_client, job_url):
    wait_until(lambda: admin_client.get(job_url).json()["state"] == "completed")
    return admin_client.get(job_url).json()


def upload_file(admin_client, name="kits.csv", content=KIT_LIST, **options):
    return admin_client.post("/imports", files={"file": (name, content)}, **options)


def upload_kit(admin_client, tmp_path):
    content = write_zip(tmp_path / "kit.zip", build_entries()).read_bytes()
    return upload_file(admin_client, "kit.zip", content).headers["Location"]


@contextmanager
def block_document_writes(engine):
    """Stop an import between its two inserts. Yields a check for whether one has stopped there."""
    count_waiters = text(
        "SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = 'kit_documents'::regclass"
    )
    with engine.begin() as connection:
        connection.execute(text("LOCK kit_documents IN SHARE MODE"))
        yield lambda: connection.scalar(count_waiters) > 0


@pytest.mark.parametrize("header", ["", "Bearer wrong", TOKEN])
def test_upload_without_the_token_gets_401(admin_client, header):
    assert upload_file(admin_client, headers={"Authorization": header}).status_code == 401


def test_upload_is_queued(admin_client):
    response = upload_file(admin_client)
    assert response.status_code == 202
    assert admin_client.get(response.headers["Location"]).json()["state"] == "queued"


def test_unknown_job_gets_404(admin_client):
    assert admin_client.get(UNKNOWN_JOB_URL).status_code == 404


def test_upload_gets_503_while_redis_is_down(client_without_redis):
    assert upload_file(client_without_redis).status_code == 503


def test_upload_is_not_stored_while_redis_is_down(client_without_redis, admin_settings):
    upload_file(client_without_redis)
    assert list(admin_settings.upload_directory.glob("*")) == []


def test_job_status_gets_503_while_redis_is_down(client_without_redis):
    assert client_without_redis.get(UNKNOWN_JOB_URL).status_code == 503


def test_other_file_type_gets_415(admin_client):
    assert upload_file(admin_client, "kits.xlsx").status_code == 415


def test_oversized_list_gets_413(admin_client):
    assert upload_file(admin_client, content=bytes(limits.CSV_BYTE_COUNT + 1)).status_code == 413


def test_upload_name_cannot_leave_the_upload_directory(admin_client, admin_settings):
    job = upload_file(admin_client, "../../my kits.csv").json()
    assert (admin_settings.upload_directory / job["id"] / "my_kits.csv").exists()


def test_worker_imports_an_upload_and_reports_skipped_rows(admin_client, start_worker):
    start_worker()
    job = wait_for_completion(admin_client, upload_file(admin_client).headers["Location"])
    assert (job["processedCount"], job["report"]["addedCount"]) == (1, 1)
    assert job["report"]["skipped"] == [{"record": "kits.csv line 3", "message": "name is empty"}]


def test_killed_worker_leaves_no_partial_kit_and_its_job_runs_again(
    admin_client, start_worker, client, engine, tmp_path
):
    job_url = upload_kit(admin_client, tmp_path)
    with block_document_writes(engine) as is_import_blocked:
        worker = start_worker()
        wait_until(is_import_blocked)
        kill_worker(worker)
    assert client.get("/catalog").json() == []

    start_worker(job_redelivery_seconds=1)
    job = wait_for_completion(admin_client, job_url)
    assert (job["attemptCount"], job["report"]["addedCount"]) == (2, 1)
    assert client.get(client.get(KIT_URL).json()["pages"][0]["imageUri"]).status_code == 200


def test_completed_job_deletes_its_upload(admin_settings):
    job = JobStore(admin_settings).create_job("kits.csv", BytesIO(KIT_LIST))
    run_job(admin_settings, job.id)
    assert list(admin_settings.upload_directory.iterdir()) == []


def test_job_runs_again_after_a_database_outage(admin_settings):
    jobs = JobStore(admin_settings)
    job = jobs.create_job("kits.csv", BytesIO(KIT_LIST))
    with refuse_connections(admin_settings), pytest.raises(OperationalError):
        run_job(admin_settings, job.id)
    run_job(admin_settings, job.id)
    assert jobs.find_job(job.id).report.added_count == 1


def test_job_fails_after_the_last_attempt(admin_settings):
    jobs = JobStore(admin_settings)
    job = jobs.create_job("kits.csv", BytesIO(KIT_LIST))
    jobs.save_job(job.model_copy(update={"attempt_count": MAXIMUM_ATTEMPT_COUNT}))
    run_job(admin_settings, job.id)
    assert jobs.find_job(job.id).state == "failed"


def test_unexpected_error_fails_the_job_with_its_cause(admin_settings):
    jobs = JobStore(admin_settings)
    job = jobs.create_job("kits.csv", BytesIO())
    jobs.delete_upload(job)
    with pytest.raises(FileNotFoundError):
        run_job(admin_settings, job.id)
    assert jobs.find_job(job.id).error.startswith("FileNotFoundError")
