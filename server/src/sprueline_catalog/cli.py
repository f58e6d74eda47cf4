"""The `sprueline-catalog` command.

FastAPI, Celery and Alembic are imported by the commands that use them, since they take longer to
load than an import of unchanged kits takes to run.
"""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

import click
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import DBAPIError
from tqdm import tqdm

from sprueline_catalog.database import create_write_engine
from sprueline_catalog.imports.importer import import_path
from sprueline_catalog.imports.writer import open_writer
from sprueline_catalog.settings import (
    AdminSettings,
    ApiSettings,
    CatalogSettings,
    DatabaseSettings,
    QueueSettings,
)

Settings = TypeVar("Settings", bound=BaseSettings)

PORT = click.IntRange(1, 65535)
host_option = click.option("--host", default="127.0.0.1", show_default=True)


def load_settings(settings_class: type[Settings]) -> Settings:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()} "
            + ("is not set" if detail["type"] == "missing" else f"is invalid: {detail['msg']}")
            for detail in error.errors()
        ]
        raise click.ClickException(f"Environment variable {'; '.join(problems)}.") from error


@contextmanager
def convert_errors() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable):
            message = "The database has no catalog tables. Run `sprueline-catalog migrate`."
        else:
            message = f"The database at DATABASE_URL failed: {error.orig}"
        raise click.ClickException(message) from error
    except OSError as error:
        raise click.ClickException(str(error)) from error


def run_uvicorn(factory_path: str, host: str, port: int, worker_count: int) -> None:
    import uvicorn

    # An access log would record client addresses and search text.
    uvicorn.run(
        factory_path, factory=True, host=host, port=port, workers=worker_count, access_log=False
    )


@click.group()
def main() -> None:
    """Operate the Sprueline kit catalog. Settings come from the environment."""


@main.command("migrate")
def run_migrate() -> None:
    """Create or upgrade the database tables."""
    from sprueline_catalog.migration import migrate_database

    engine = create_write_engine(load_settings(DatabaseSettings))
    with convert_errors(), engine.begin() as connection:
        migrate_database(connection)


@main.command("import")
@click.argument("path", type=click.Path(exists=True, path_type=Path))
def run_import(path: Path) -> None:
    """Import a kit file, a directory of kit files or a kit list CSV.

    The exit status is 1 if any record was skipped.
    """
    settings = load_settings(CatalogSettings)
    with (
        convert_errors(),
        open_writer(settings) as writer,
        tqdm(desc="Importing", unit=" kits", leave=False, disable=None) as progress_bar,
    ):

        def show_progress(processed_count: int, total_count: int) -> None:
            progress_bar.total = total_count
            progress_bar.update(processed_count - progress_bar.n)

        report = import_path(writer, path, show_progress)
    click.echo(report.format_text())
    if report.skipped:
        raise SystemExit(1)


@main.command("remove")
@click.argument("catalog_id")
def run_remove(catalog_id: str) -> None:
    """Remove a kit, and the images that no other kit uses."""
    with convert_errors(), open_writer(load_settings(CatalogSettings)) as writer:
        if not writer.remove_kit(catalog_id):
            raise click.ClickException(f"No kit has catalogId {catalog_id!r}.")
    click.echo(f"Removed {catalog_id}")


@main.command("serve")
@host_option
@click.option("--port", type=PORT, default=8000, show_default=True)
@click.option("--workers", type=click.IntRange(1), default=1, show_default=True)
def run_serve(host: str, port: int, workers: int) -> None:
    """Serve the public, read-only API."""
    load_settings(ApiSettings)
    run_uvicorn("sprueline_catalog.api.app:create_app", host, port, workers)


@main.command("serve-admin")
@host_option
@click.option("--port", type=PORT, default=8001, show_default=True)
def run_serve_admin(host: str, port: int) -> None:
    """Serve the upload API for operators."""
    load_settings(AdminSettings)
    run_uvicorn("sprueline_catalog.admin.app:create_admin_app", host, port, worker_count=1)


@main.command("worker")
@click.option("--concurrency", type=click.IntRange(1), default=1, show_default=True)
def run_worker(concurrency: int) -> None:
    """Run the imports that operators upload."""
    from sprueline_catalog.admin.worker import create_celery_app

    celery_app = create_celery_app(load_settings(QueueSettings))
    celery_app.worker_main(
        [
            "worker",
            f"--concurrency={concurrency}",
            "--loglevel=INFO",
            "--without-gossip",
            "--without-mingle",
        ]
    )


@main.command("openapi")
def print_openapi() -> None:
    """Print the public API's OpenAPI schema."""
    from sprueline_catalog.api.app import build_openapi_schema

    click.echo(json.dumps(build_openapi_schema(), indent=2))
