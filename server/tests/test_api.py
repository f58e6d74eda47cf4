import json
from pathlib import Path

import pytest
from alembic import command
from fastapi.testclient import TestClient

from sprueline_catalog.api.app import build_openapi_schema, create_app
from sprueline_catalog.migration import create_alembic_config
from tests.factories import CATALOG_ID, KIT_URL, build_step, write_kit_directory
from tests.outage import refuse_connections

ORIGIN = "http://localhost:5173"


@pytest.fixture
def example_kit(run_import, tmp_path):
    run_import(write_kit_directory(tmp_path / "kit"))


def test_openapi_file_is_current():
    committed_schema = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
    assert committed_schema == build_openapi_schema(), "Run `npm run generate:api`."


def test_migrations_match_the_table_definitions(engine):
    with engine.connect() as connection:
        command.check(create_alembic_config(connection))  # Raises if they differ.


def test_public_api_has_only_get_routes(client):
    paths = client.get("/openapi.json").json()["paths"]
    assert {method for operations in paths.values() for method in operations} == {"get"}


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_summary_has_the_specified_fields(client, example_kit):
    assert client.get("/catalog?q=&grade=").json() == [
        {
            "catalogId": CATALOG_ID,
            "name": "Example Robot",
            "grade": "HG",
            "scale": "1/144",
            "sectionCount": 1,
        }
    ]


def test_kit_has_every_field_with_defaults_filled_in(client, example_kit):
    kit = client.get(KIT_URL).json()
    (page,) = kit.pop("pages")
    assert page.keys() == {"id", "pageNo", "imageUri", "thumbnailUri", "width", "height"}
    assert kit == {
        "catalogId": CATALOG_ID,
        "name": "Example Robot",
        "grade": "HG",
        "scale": "1/144",
        "runners": [
            {"id": "r1", "code": "A", "printedCode": None, "colour": "White"},
            {"id": "r2", "code": "PC", "printedCode": "PC-002", "colour": None},
        ],
        "sections": [{"id": "s1", "name": "Right Leg", "order": 1}],
        "parts": [
            {"id": "p1", "runnerId": "r1", "number": 3, "quantity": 1},
            {"id": "p2", "runnerId": "r2", "number": 6, "quantity": 2},
        ],
        "sectionParts": [
            {"sectionId": "s1", "partId": "p1", "quantity": 1},
            {"sectionId": "s1", "partId": "p2", "quantity": 2},
        ],
        "steps": [build_step()],
    }


def test_unknown_kit_gets_404(client):
    assert client.get("/catalog/no-such-kit").status_code == 404


def test_kit_is_compressed_for_clients_that_accept_gzip(client, example_kit):
    response = client.get(KIT_URL, headers={"Accept-Encoding": "gzip"})
    assert response.headers["Content-Encoding"] == "gzip"


def test_kit_is_plain_for_other_clients(client, example_kit):
    response = client.get(KIT_URL, headers={"Accept-Encoding": "identity"})
    assert "Content-Encoding" not in response.headers
    assert response.json()["catalogId"] == CATALOG_ID


def test_current_etag_gets_304(client, example_kit):
    etag = client.get(KIT_URL).headers["ETag"]
    assert client.get(KIT_URL, headers={"If-None-Match": etag}).status_code == 304


def test_outdated_etag_gets_the_new_kit(client, example_kit, run_import, tmp_path):
    etag = client.get(KIT_URL).headers["ETag"]
    run_import(write_kit_directory(tmp_path / "kit", name="Renamed"))
    assert client.get(KIT_URL, headers={"If-None-Match": etag}).json()["name"] == "Renamed"


def test_images_are_cached_as_immutable(client, example_kit):
    response = client.get(client.get(KIT_URL).json()["pages"][0]["imageUri"])
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_missing_image_is_not_cached(client):
    response = client.get("/images/00/missing.png")
    assert (response.status_code, response.headers.get("Cache-Control")) == (404, None)


def test_no_origin_is_allowed_by_default(client):
    response = client.get("/catalog", headers={"Origin": ORIGIN})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_origin_may_read_images(settings, example_kit):
    with TestClient(create_app(settings.model_copy(update={"cors_origins": [ORIGIN]}))) as client:
        image_uri = client.get(KIT_URL).json()["pages"][0]["imageUri"]
        response = client.get(image_uri, headers={"Origin": ORIGIN})
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN


@pytest.mark.parametrize(
    "url",
    [
        "/catalog?q=a%00b",
        "/catalog?q=" + "a" * 101,
        "/catalog?grade=XG",
        "/catalog?limit=0",
        "/catalog?limit=101",
        "/catalog?limit=many",
        "/catalog?offset=-1",
        "/catalog?offset=99999999999999999999",
        "/catalog/a%00b",
        "/catalog/" + "a" * 101,
    ],
)
def test_bad_parameter_gets_422(client, url):
    assert client.get(url).status_code == 422


@pytest.mark.parametrize("url", ["/health", "/catalog?q=robot", KIT_URL])
def test_database_outage_gets_503(client, settings, url):
    with refuse_connections(settings):
        assert client.get(url).status_code == 503


def test_api_recovers_after_a_database_outage(client, settings):
    client.get("/health")
    with refuse_connections(settings):
        client.get("/health")
    assert client.get("/health").status_code == 200


def test_dropped_idle_connection_fails_no_request(client, settings):
    client.get("/health")
    with refuse_connections(settings):
        pass
    assert client.get("/health").status_code == 200


def test_database_error_log_omits_search_text(client, engine, caplog):
    with engine.begin() as connection:
        connection.exec_driver_sql("ALTER TABLE kits RENAME TO renamed_kits")
    try:
        client.get("/catalog?q=confidential")
    finally:
        with engine.begin() as connection:
            connection.exec_driver_sql("ALTER TABLE renamed_kits RENAME TO kits")
    assert caplog.messages == ["Database request failed with UndefinedTable"]
