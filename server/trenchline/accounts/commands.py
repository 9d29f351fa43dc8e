import sys

import click
from pydantic import TypeAdapter, ValidationError

from trenchline.accounts.passwords import hash_password
from trenchline.accounts.schemas import NewPassword
from trenchline.accounts.service import find_user_by_email
from trenchline.database import open_transaction
from trenchline.schemas import Email, Name
from trenchline.users.models import User


@click.command("create-manager")
@click.argument("email")
@click.option("--name", help="Display name. Defaults to the local part of EMAIL.")
@click.option("--password-stdin", is_flag=True, help="Read the password from standard input.")
def create_manager(email: str, name: str | None, password_stdin: bool) -> None:
    """Create an account that may create projects.

    An existing account gains that right and keeps its name and password.
    """
    email = _validate_parameter(TypeAdapter(Email), email, "EMAIL")
    display_name = _validate_parameter(TypeAdapter(Name), name or email.partition("@")[0], "--name")

    with open_transaction() as session:
        if existing_user := find_user_by_email(session, email):
            existing_user.can_create_projects = True
    if existing_user:
        click.echo(
            f"{email} already exists and may now create projects. Its password is unchanged."
        )
        return

    password = _validate_parameter(
        TypeAdapter(NewPassword), _read_password(password_stdin), "password"
    )
    user = User(
        email=email,
        display_name=display_name,
        password_hash=hash_password(password),
        can_create_projects=True,
    )
    with open_transaction() as session:
        session.add(user)
    click.echo(f"Created manager {email}.")


def _read_password(from_stdin: bool) -> str:
    if from_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(click.prompt("Password", hide_input=True, confirmation_prompt=True))


def _validate_parameter(adapter: TypeAdapter[str], value: str, parameter_name: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"], param_hint=parameter_name) from error
