import json
from pathlib import Path

import click
import uvicorn

from sprueline_catalog.api.app import build_openapi_schema
from sprueline_catalog.database import create_write_engine
from sprueline_catalog.image_store import ImageStore
from sprueline_catalog.imports.importer import import_path
from sprueline_catalog.migration import migrate_database
from sprueline_catalog.settings import CatalogSettings, DatabaseSettings


@click.group()
def main() -> None:
    """Operate the Sprueline kit catalog."""


@main.command("migrate")
def run_migrate() -> None:
    """Create or upgrade the database tables."""
    with create_write_engine(DatabaseSettings()).begin() as connection:
        migrate_database(connection)


@main.command("import")
@click.argument("path", type=click.Path(exists=True, path_type=Path))
def run_import(path: Path) -> None:
    """Import a kit file or a directory of kit files."""
    settings = CatalogSettings()
    with create_write_engine(settings).connect() as connection:
        report = import_path(connection, ImageStore(settings.image_directory), path)
    click.echo(report.format_text())
    if report.skipped:
        raise SystemExit(1)


@main.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True)
def run_serve(host: str, port: int, workers: int) -> None:
    """Serve the public, read-only API."""
    uvicorn.run(
        "sprueline_catalog.api.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
    )


@main.command("openapi")
def print_openapi() -> None:
    """Print the public API's OpenAPI schema."""
    click.echo(json.dumps(build_openapi_schema(), indent=2))
