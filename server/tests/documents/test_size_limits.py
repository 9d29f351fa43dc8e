from tests.device import Device, get_error
from trenchline.files.file_types import MAX_FILE_BYTES, MAX_SCAN_BYTES


def test_document_over_file_limit_is_rejected(field_device: Device) -> None:
    item = field_device.build_create("document", sizeBytes=MAX_FILE_BYTES + 1)

    assert get_error(field_device.send(item)) == (413, "file_too_large")


def test_model_may_reach_scan_limit(field_device: Device) -> None:
    item = field_device.build_create(
        "document",
        folder="scans",
        name="Pit 1.2a",
        mime="model/gltf-binary",
        sizeBytes=MAX_SCAN_BYTES,
    )

    assert field_device.send(item).status_code == 200


def test_photoset_is_limited_by_total_including_cover(field_device: Device) -> None:
    photo_bytes = MAX_SCAN_BYTES // 16
    cover = field_device.create("document", sizeBytes=photo_bytes)
    scan = field_device.create("scan", documentId=cover["id"])
    items = [
        field_device.build_create("document", scanId=scan["id"], sizeBytes=photo_bytes)
        for _ in range(16)
    ]

    results = field_device.send_batch(items)

    assert [result.get("code") for result in results] == [None] * 15 + ["scan_too_large"]
