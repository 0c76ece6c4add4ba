import pytest
from typer.testing import CliRunner

from dev.databases import replace_database_name
from houselights.cli import app


@pytest.fixture
def run_command(database_url):
    def run(*arguments, **environment):
        return CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url, **environment})

    return run


def test_set_role_takes_effect_on_an_open_session(run_command, member):
    run_command("set-role", member.email.upper(), "moderator")

    assert member.client.get("/me").json()["role"] == "moderator"


def test_set_role_names_an_unknown_address(run_command):
    result = run_command("set-role", "nobody@example.com", "moderator")

    assert result.exit_code == 1
    assert "no account has the e-mail address nobody@example.com" in result.stderr


def test_migrate_needs_only_the_database_url(run_command):
    assert run_command("migrate", SECRET_KEY=None).exit_code == 0


def test_unreachable_database_gives_one_line(run_command, database_url):
    result = run_command(
        "migrate", DATABASE_URL=replace_database_name(database_url, "houselights_missing_database")
    )

    [line] = result.stderr.splitlines()
    assert line.startswith("Error: cannot connect to PostgreSQL at DATABASE_URL")


@pytest.mark.parametrize("secret_key", [None, "too-short"])
def test_serve_refuses_to_start_without_a_secret_key(run_command, secret_key):
    result = run_command("serve", SECRET_KEY=secret_key)

    assert result.exit_code == 1
    assert "SECRET_KEY" in result.stderr
