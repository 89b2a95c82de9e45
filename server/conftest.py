import shutil
import socket
import subprocess
from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient

from alecrim.main import create_app
from alecrim.settings import Settings
from tests.builders import sign_up


@pytest.fixture(scope="session")
def migrated_database(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "alecrim.db"
    config = Config(Path(__file__).parent / "alembic.ini")
    config.set_main_option("sqlalchemy.url", f"sqlite:///{path}")
    command.upgrade(config, "head")
    return path


@pytest.fixture(scope="session")
def closed_port():
    """A loopback port that this process holds and that refuses connections."""
    with socket.socket() as holder:
        holder.bind(("127.0.0.1", 0))
        yield holder.getsockname()[1]


@pytest.fixture(scope="session")
def redis_url():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        port = probe.getsockname()[1]
    arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with subprocess.Popen(arguments, stdout=subprocess.PIPE, text=True) as process:
        assert any("Ready to accept connections" in line for line in process.stdout)
        yield f"redis://127.0.0.1:{port}/0"
        process.terminate()


@pytest.fixture
def settings(tmp_path, migrated_database, redis_url, closed_port):
    shutil.copy(migrated_database, tmp_path / "alecrim.db")
    return Settings(
        database_url=f"sqlite:///{tmp_path / 'alecrim.db'}",
        redis_url=redis_url,
        secret_key="test-secret-" * 4,
        audio_directory=tmp_path / "audio",
        smtp_url=f"smtp://127.0.0.1:{closed_port}",
        public_url="http://testserver",
        password_hash_rounds=4,
    )


@pytest.fixture
def app(settings):
    app = create_app(settings)
    yield app
    app.state.services.database.close()


@pytest.fixture
def services(app):
    return app.state.services


@pytest.fixture
def anonymous(app):
    return TestClient(app)


@pytest.fixture
def nutritionist(app):
    return sign_up(app)


@pytest.fixture
def other_nutritionist(app):
    return sign_up(app)
