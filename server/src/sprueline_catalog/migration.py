from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY).replace("%", "%%"))
    return config


def migrate_database(connection: Connection) -> None:
    command.upgrade(create_alembic_config(connection), "head")
