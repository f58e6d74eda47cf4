import pytest
import uvicorn
from click.testing import CliRunner

from sprueline_catalog.cli import main
from tests.factories import CATALOG_ID, KIT_URL, list_stored_images, write_kit_directory
from tests.outage import refuse_connections


@pytest.fixture
def run_cli(settings):
    def invoke_command(*arguments, **overrides):
        environment = {
            "DATABASE_URL": settings.database_url,
            "IMAGE_DIRECTORY": str(settings.image_directory),
            **overrides,
        }
        return CliRunner(env=environment).invoke(main, [str(argument) for argument in arguments])

    return invoke_command


def test_migrate_can_run_again(run_cli):
    assert run_cli("migrate").exit_code == 0


def test_openapi_needs_no_settings(run_cli):
    assert '"CatalogKit"' in run_cli("openapi", DATABASE_URL=None, IMAGE_DIRECTORY=None).stdout


def test_import_ends_with_the_counts(run_cli, tmp_path):
    result = run_cli("import", write_kit_directory(tmp_path / "kit"))
    assert (result.exit_code, result.stdout) == (0, "1 added, 0 updated, 0 unchanged, 0 skipped\n")


def test_import_fails_and_names_each_skipped_record(run_cli, tmp_path):
    (tmp_path / "kits.csv").write_text("name,grade\n,HG\nRobot,HG\n")
    result = run_cli("import", tmp_path / "kits.csv")
    assert result.exit_code == 1
    assert "Skipped: kits.csv line 2: name is empty" in result.stdout


def test_remove_deletes_the_kit_and_its_images(run_cli, client, settings, tmp_path):
    run_cli("import", write_kit_directory(tmp_path / "kit"))
    run_cli("remove", CATALOG_ID)
    assert (client.get(KIT_URL).status_code, list_stored_images(settings)) == (404, [])


def test_remove_keeps_images_that_another_kit_uses(run_cli, client, tmp_path):
    run_cli("import", write_kit_directory(tmp_path / "kit"))
    run_cli("import", write_kit_directory(tmp_path / "kit", catalogId="second"))
    run_cli("remove", "second")
    assert client.get(client.get(KIT_URL).json()["pages"][0]["imageUri"]).status_code == 200


def test_remove_fails_for_an_unknown_kit(run_cli):
    result = run_cli("remove", "unknown")
    assert (result.exit_code, result.stderr) == (1, "Error: No kit has catalogId 'unknown'.\n")


def test_missing_setting_is_named(run_cli):
    assert "DATABASE_URL is not set" in run_cli("migrate", DATABASE_URL=None).stderr


def test_url_of_another_database_system_is_refused(run_cli):
    assert "DATABASE_URL is invalid" in run_cli("migrate", DATABASE_URL="mysql://host/kits").stderr


def test_database_outage_is_reported(run_cli, settings):
    with refuse_connections(settings):
        assert "The database at DATABASE_URL failed" in run_cli("migrate").stderr


def test_serve_listens_on_loopback_without_an_access_log(run_cli, monkeypatch):
    options = {}
    monkeypatch.setattr(uvicorn, "run", lambda _app, **arguments: options.update(arguments))
    run_cli("serve")
    assert (options["host"], options["access_log"]) == ("127.0.0.1", False)


@pytest.mark.parametrize("token", [None, "", "short"])
def test_admin_application_refuses_to_start_without_a_long_token(run_cli, tmp_path, token):
    result = run_cli("serve-admin", ADMIN_TOKEN=token, UPLOAD_DIRECTORY=str(tmp_path))
    assert result.exit_code == 1
    assert "ADMIN_TOKEN is" in result.stderr
