import csv
import json
import subprocess
from io import BytesIO, StringIO
from pathlib import Path
from typing import Any
from zipfile import ZipFile

import pytest

from tests.device import Device, Json, create_id
from tests.exports.factories import create_finished_export, download_export
from tests.files.factories import PDF_CONTENT, Upload, create_image
from trenchline.database import open_transaction
from trenchline.projects.models import Project

PHOTO_CONTENT = create_image("JPEG", (40, 30))


def upload_content(device: Device, content: bytes, **overrides: Any) -> Upload:
    with open_transaction() as session:
        project = session.get_one(Project, device.project_id)
    upload = Upload(device.client, device.user, project, content, **overrides)
    upload.send_all().raise_for_status()
    return upload


def create_photo(device: Device, **overrides: Any) -> Json:
    upload = upload_content(device, PHOTO_CONTENT, name="trench.jpg")
    return upload.create_document(folder="photos", **overrides)


def export_archive(device: Device, **payload: Any) -> ZipFile:
    export = create_finished_export(device, kind="zip", **payload)
    return ZipFile(BytesIO(download_export(device, export)))


def list_photos(archive: ZipFile) -> list[str]:
    return sorted(name for name in archive.namelist() if name.endswith(".jpg"))


def read_table(archive: ZipFile, name: str) -> list[dict[str, str]]:
    text = archive.read(f"Tables for English Excel/{name}.csv").decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def test_unpacked_archive_passes_sha256sum(manager_device: Device, tmp_path: Path) -> None:
    feature = manager_device.create("feature", name="Mühlenweg 3\\4")
    create_photo(manager_device, featureId=feature["id"], name="two\nlines.jpg")
    archive = export_archive(manager_device)
    archive.extractall(tmp_path)

    output = subprocess.check_output(["sha256sum", "-c", "SHA256SUMS"], cwd=tmp_path)

    assert output.count(b": OK\n") == len(archive.namelist()) - 1


def test_archive_contains_the_pdf(manager_device: Device) -> None:
    upload = upload_content(manager_device, PDF_CONTENT, purpose="export")

    archive = export_archive(manager_device, pdfFileId=str(upload.file_id))

    assert archive.read("Report.pdf") == PDF_CONTENT


def test_export_fails_without_its_pdf(manager_device: Device) -> None:
    export = create_finished_export(manager_device, kind="zip", pdfFileId=create_id())

    assert (export["state"], export["errorCode"]) == ("failed", "pdf_missing")


def test_photo_of_a_task_is_filed_unchanged_under_its_feature(manager_device: Device) -> None:
    task = manager_device.create("task", featureId=manager_device.create("feature")["id"])
    create_photo(manager_device, taskId=task["id"])

    archive = export_archive(manager_device)

    assert archive.read("Files by feature/Main Street/Photos/trench.jpg") == PHOTO_CONTENT


def test_names_that_differ_only_in_case_are_numbered(manager_device: Device) -> None:
    create_photo(manager_device, name="trench.jpg")
    create_photo(manager_device, name="Trench.JPG")

    assert list_photos(export_archive(manager_device)) == [
        "Other files/Photos/Trench (2).jpg",
        "Other files/Photos/trench.jpg",
    ]


def test_features_with_one_name_get_separate_directories(manager_device: Device) -> None:
    for _ in range(2):
        create_photo(manager_device, featureId=manager_device.create("feature")["id"])

    assert list_photos(export_archive(manager_device)) == [
        "Files by feature/Main Street (2)/Photos/trench.jpg",
        "Files by feature/Main Street/Photos/trench.jpg",
    ]


@pytest.mark.parametrize(
    ("name", "expected"), [("..", "_"), ("North/../East", "North_.._East"), ("CON", "CON_")]
)
def test_feature_name_stays_one_path_segment(
    manager_device: Device, name: str, expected: str
) -> None:
    create_photo(manager_device, featureId=manager_device.create("feature", name=name)["id"])

    assert list_photos(export_archive(manager_device)) == [
        f"Files by feature/{expected}/Photos/trench.jpg"
    ]


def test_photo_still_on_a_phone_is_listed_as_not_sent(manager_device: Device) -> None:
    manager_device.create("document")

    [row] = read_table(export_archive(manager_device), "Files")

    assert row["Path in this archive"] == "Not yet sent from the phone"


def test_earlier_export_is_left_out(manager_device: Device) -> None:
    export_archive(manager_device)

    assert read_table(export_archive(manager_device), "Files") == []


def test_period_consists_of_local_days(manager_device: Device) -> None:
    task_id = manager_device.create("task")["id"]
    for captured_at in ["2026-06-01T21:59:00Z", "2026-06-01T22:00:00Z", "2026-06-02T22:00:00Z"]:
        manager_device.create("fieldReport", taskId=task_id, capturedAt=captured_at)

    archive = export_archive(
        manager_device, periodStart="2026-06-02", periodEnd="2026-06-02", timeZone="Europe/Berlin"
    )

    assert [row["Time"] for row in read_table(archive, "Field reports")] == ["2026-06-02 00:00:00"]


def test_photo_outside_the_period_is_left_out(manager_device: Device) -> None:
    create_photo(manager_device, capturedAt="2026-05-01T10:00:00Z")

    assert list_photos(export_archive(manager_device, periodStart="2026-06-01")) == []


def test_german_table_uses_semicolons_and_decimal_commas(manager_device: Device) -> None:
    task_id = manager_device.create("task")["id"]
    manager_device.create("fieldReport", taskId=task_id, builtLengthM=1.5, status="in_progress")

    content = export_archive(manager_device).read("Tabellen für deutsches Excel/Meldungen.csv")

    assert content.startswith(b"\xef\xbb\xbfZeit;Von;")
    assert b";In Arbeit;;1,5;" in content


@pytest.mark.parametrize("note", ["=1+1", "+49 170", "-2 m", "@SUM(A1)"])
def test_text_is_never_a_formula(manager_device: Device, note: str) -> None:
    manager_device.create("fieldReport", taskId=manager_device.create("task")["id"], note=note)

    [row] = read_table(export_archive(manager_device), "Field reports")

    assert row["Note"] == f"'{note}"


@pytest.mark.parametrize(
    "name", ["007", "1.2", "3/4", "1-2", "12E3", "4006381333931", "10:30", "50%", "Mai 5", "WAHR"]
)
def test_text_is_never_converted_to_a_number_or_date(manager_device: Device, name: str) -> None:
    manager_device.create("feature", name=name)

    [row] = read_table(export_archive(manager_device), "Features")

    assert row["Name"] == f"'{name}"


@pytest.mark.parametrize("name", ["12", "12a", "Mai", "E5", "Marktplatz 5", "2027-01-04"])
def test_text_that_a_spreadsheet_keeps_is_not_marked(manager_device: Device, name: str) -> None:
    manager_device.create("feature", name=name)

    [row] = read_table(export_archive(manager_device), "Features")

    assert row["Name"] == name


def test_negative_number_stays_a_number(manager_device: Device) -> None:
    task_id = manager_device.create("task")["id"]
    manager_device.create("fieldReport", taskId=task_id, lat=51.5, lon=-0.00005)

    [row] = read_table(export_archive(manager_device), "Field reports")

    assert row["Longitude"] == "-0.00005"


def test_history_lists_each_changed_field(manager_device: Device) -> None:
    manager_device.update("task", manager_device.create("task"), status="blocked")

    [row] = read_table(export_archive(manager_device), "Change history")

    assert [row[column] for column in ("By", "Name", "Field", "Before", "After")] == [
        "Robin Weber",
        "Dig trench",
        "Status",
        "Open",
        "Blocked",
    ]


def test_features_are_included_as_geojson(manager_device: Device) -> None:
    feature = manager_device.create("feature")

    collection = json.loads(export_archive(manager_device).read("Features.geojson"))

    assert [item["geometry"] for item in collection["features"]] == [feature["geometry"]]
