import csv

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from bench.temporary_database import create_temporary_database
from sprueline_catalog.api.app import create_app
from sprueline_catalog.database import create_write_engine
from sprueline_catalog.imports.importer import import_path
from sprueline_catalog.imports.writer import open_writer
from sprueline_catalog.settings import ApiSettings

# Neither a deadline nor the too_slow check applies, since both fail on a busy machine.
hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    """Settings for an empty catalog."""
    settings = ApiSettings(
        database_url=database_url, image_directory=tmp_path / "images", cors_origins=[]
    )
    with create_write_engine(settings).begin() as connection:
        connection.execute(text("DELETE FROM kits; DELETE FROM search_words"))
    return settings


@pytest.fixture
def engine(settings):
    return create_write_engine(settings)


@pytest.fixture
def client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def run_import(settings):
    def import_without_progress(path):
        with open_writer(settings) as writer:
            return import_path(writer, path, lambda _processed_count, _total_count: None)

    return import_without_progress


@pytest.fixture
def import_rows(run_import, tmp_path):
    """Imports a kit list with the given rows of name, grade, scale and alternative names."""

    def write_and_import(*rows):
        path = tmp_path / "kits.csv"
        with path.open("w", newline="", encoding="utf-8") as output:
            csv.writer(output).writerows([("name", "grade", "scale", "alternative names"), *rows])
        return run_import(path)

    return write_and_import


@pytest.fixture
def search_names(client):
    def get_names(q="", **parameters):
        response = client.get("/catalog", params={"q": q, **parameters})
        assert response.status_code == 200
        return [kit["name"] for kit in response.json()]

    return get_names
