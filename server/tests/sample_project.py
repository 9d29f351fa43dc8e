"""A project with one row of every entity, each linked to the others where it can be."""

from tests.device import Device, Json


def create_sample_rows(manager: Device) -> dict[str, Json]:
    """Return the current rows by entity. The manager's project must be empty."""
    feature_id = manager.create("feature")["id"]
    task_id = manager.create("task", featureId=feature_id, assigneeId=str(manager.user.id))["id"]
    report = manager.create("fieldReport", taskId=task_id, status="in_progress", progress=40)
    document_id = manager.create("document", fieldReportId=report["id"], tags=["duct"])["id"]
    scan_id = manager.create("scan", documentId=document_id, featureId=feature_id)["id"]
    manager.create("measurement", scanId=scan_id)
    manager.create("unit", featureId=feature_id)
    manager.create("comment", taskId=task_id)
    manager.create("export")
    membership = manager.create("membership")

    changes = manager.pull()["changes"]
    rows = {name.removesuffix("s"): rows[0] for name, rows in changes.items() if name != "users"}
    return rows | {"membership": membership}
