import click

from trenchline.api import render_openapi


@click.group()
def cli() -> None:
    """Operator commands of the Trenchline server."""


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(render_openapi(), nl=False)
