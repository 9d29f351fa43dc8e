import json
from collections.abc import Iterator

import pytest
from httpx2 import Response
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.device import DEFAULT_PAYLOADS, Device, Json, get_error
from tests.factories import get_auth_headers
from trenchline.body_limit import MAX_BODY_BYTES
from trenchline.outbox.parsing import ITEM_SCHEMAS

JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text(st.characters(exclude_categories=[]))
    | st.uuids().map(str)
    | st.dates().map(str)
    | st.datetimes().map(lambda value: f"{value.isoformat()}+14:00"),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children),
    max_leaves=4,
)


def post_body(
    device: Device, body: str | bytes | Iterator[bytes], path: str = "/outbox"
) -> Response:
    headers = get_auth_headers(device.user) | {"Content-Type": "application/json"}
    return device.client.post(path, content=body, headers=headers)


@pytest.mark.parametrize(
    ("entity", "payload"),
    [
        ("fieldReport", {"note": "a\x00b"}),
        ("fieldReport", {"note": "a\ud83d"}),
        ("fieldReport", {"note": "a" * 10_001}),
        ("fieldReport", {"builtLengthM": float("nan")}),
        ("fieldReport", {"accuracyM": float("inf")}),
        ("fieldReport", {"lat": 91}),
        ("fieldReport", {"capturedAt": "0001-01-01T00:00:00+14:00"}),
        ("fieldReport", {"capturedAt": "2027-01-11T08:00:00"}),
        ("workPackage", {"order": 2**31}),
        ("workPackage", {"name": "   "}),
        ("task", {"title": "a" * 201}),
        ("task", {"weight": 11}),
        ("comment", {"body": "a" * 2001}),
        ("document", {"tags": ["a\x00"]}),
        ("feature", {"sourceAttributes": {"key": "\x00"}}),
        ("feature", {"sourceAttributes": {"\ud83d": 1}}),
        ("feature", {"sourceAttributes": {"key": {"nested": 1}}}),
        ("feature", {"geometry": {"type": "LineString", "coordinates": [[float("nan"), 0]] * 2}}),
        ("membership", {"invitedEmail": "a\x00@example.com"}),
        ("export", {"timeZone": "../etc"}),
    ],
    ids=lambda value: value if isinstance(value, str) else next(iter(value)),
)
def test_invalid_value_is_rejected_with_field_name(
    manager_device: Device, entity: str, payload: Json
) -> None:
    response = post_body(manager_device, json.dumps(manager_device.build_create(entity, **payload)))

    assert get_error(response) == (422, "validation_failed")
    assert f"payload.{next(iter(payload))}" in response.json()["message"]


@pytest.mark.parametrize(
    "payload", [{"title": None}, {"title": "\x00"}, {"titel": "Typo"}], ids=repr
)
def test_invalid_update_is_rejected_with_field_name(manager_device: Device, payload: Json) -> None:
    item = manager_device.build_update("task", manager_device.create("task"), **payload)

    message = manager_device.send(item).json()["message"]

    assert message.startswith(f"payload.{next(iter(payload))}: ")


def test_lone_surrogate_fails_only_its_item(field_device: Device) -> None:
    items = [field_device.build_create("fieldReport", note=note) for note in ["\ud83d", "ok"]]

    response = post_body(field_device, json.dumps({"items": items}), "/outbox/batch")

    assert [result["status"] for result in response.json()["results"]] == [422, 200]


def test_text_is_stored_verbatim(field_device: Device) -> None:
    note = "Straße 🚧 '); DROP TABLE tasks; -- \\u0000 %s\r\n\t\u2028\"<b>"

    report = field_device.create("fieldReport", note=note)

    assert field_device.pull_row("fieldReport", report)["note"] == note


@pytest.mark.parametrize(
    "body",
    ["", "{", '{"id": }', "null", "[]", b"\xff\xfe\xfd", "9" * 5000],
    ids=lambda body: repr(body[:10]),
)
def test_malformed_body_is_rejected(field_device: Device, body: str | bytes) -> None:
    assert get_error(post_body(field_device, body)) == (422, "validation_failed")


def test_deeply_nested_body_is_rejected(field_device: Device) -> None:
    response = post_body(field_device, "[" * 100_000 + "]" * 100_000)

    assert response.status_code == 422
    assert "nesting" in response.json()["message"]


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_rejected(field_device: Device, is_chunked: bool) -> None:
    body = b" " * (MAX_BODY_BYTES + 1)

    response = post_body(field_device, iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "payload_too_large")
    assert str(MAX_BODY_BYTES) in response.json()["message"]


@pytest.mark.parametrize("entity", [entity for entity in DEFAULT_PAYLOADS if entity != "project"])
@settings(max_examples=40, deadline=None, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_arbitrary_field_value_causes_no_server_error(
    manager_device: Device, entity: str, data: st.DataObject
) -> None:
    payload_schema = ITEM_SCHEMAS[entity, "create"].model_fields["payload"].annotation
    aliases = [field.alias for field in payload_schema.model_fields.values()]
    payload = {data.draw(st.sampled_from(aliases)): data.draw(JSON_VALUES)}

    response = post_body(manager_device, json.dumps(manager_device.build_create(entity, **payload)))

    assert response.status_code in {200, 413, 422}
