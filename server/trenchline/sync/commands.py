import click
from sqlalchemy import update

from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.models import metadata
from trenchline.projects.models import Project
from trenchline.sync.models import Restore


@click.command("resync-devices")
def resync_devices() -> None:
    """Make every device pull all rows again. Run after a restore, with the API stopped.

    A restore moves the change counters back. A device whose cursor is from after the backup
    would skip new changes that reuse the numbers it has already seen.
    """
    restored_at = get_current_time()
    # Unlike a constant, the time also exceeds the offset of an earlier restore.
    offset = int(restored_at.timestamp() * 1000)
    with open_transaction() as session:
        session.add(Restore(restored_at=restored_at))
        session.execute(
            update(Project).values(
                cursor=Project.cursor + offset, history_cursor=Project.history_cursor + offset
            )
        )
        for table in metadata.tables.values():
            if "change_sequence" in table.c:
                session.execute(
                    update(table).values(change_sequence=table.c.change_sequence + offset)
                )
    click.echo("Every device will pull all rows at its next sync.")
