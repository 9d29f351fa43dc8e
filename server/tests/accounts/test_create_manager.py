from click.testing import CliRunner, Result
from fastapi.testclient import TestClient

from tests.accounts.factories import PASSWORD, create_user_with_password, post_login
from tests.factories import create_email
from trenchline.cli import cli


def run_command(*arguments: str, stdin: str) -> Result:
    return CliRunner().invoke(cli, ["create-manager", *arguments], input=stdin)


def test_created_manager_may_create_projects(client: TestClient) -> None:
    email = create_email()

    run_command(email.upper(), "--name", "Ada Berg", "--password-stdin", stdin=f"{PASSWORD}\n")

    user = post_login(client, email).json()["user"]
    assert (user["displayName"], user["canCreateProjects"]) == ("Ada Berg", True)


def test_password_is_prompted_by_default(client: TestClient) -> None:
    email = create_email()

    run_command(email, stdin=f"{PASSWORD}\n{PASSWORD}\n")

    assert post_login(client, email).status_code == 200


def test_existing_account_is_promoted_and_keeps_password(client: TestClient) -> None:
    user = create_user_with_password()

    run_command(user.email, "--password-stdin", stdin="another password\n")

    assert post_login(client, user.email).json()["user"]["canCreateProjects"] is True


def test_short_password_is_rejected() -> None:
    result = run_command(create_email(), "--password-stdin", stdin="short\n")

    assert result.exit_code == 2
    assert "at least 8" in result.output


def test_invalid_email_is_rejected() -> None:
    result = run_command("no-at-sign", stdin="")

    assert result.exit_code == 2
    assert "Invalid value for EMAIL" in result.output
