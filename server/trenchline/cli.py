import click

from trenchline.accounts.commands import create_manager
from trenchline.api import render_openapi
from trenchline.sync.commands import resync_devices


@click.group()
def cli() -> None:
    """Operator commands of the Trenchline server."""


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(render_openapi(), nl=False)


cli.add_command(create_manager)
cli.add_command(resync_devices)
