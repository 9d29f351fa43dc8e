import pytest
from fastapi.testclient import TestClient

from tests.accounts.factories import get_bearer_headers, post_magic_code
from tests.device import Device, get_error
from tests.factories import get_auth_headers
from tests.mail.mailbox import Mailbox, extract_code
from trenchline.accounts import rate_limits


def test_invitation_link_signs_in_and_activates_membership(
    client: TestClient, mailbox: Mailbox, manager_device: Device
) -> None:
    membership = manager_device.create("membership", role="viewer")
    [message] = mailbox.deliver_messages(membership["email"])

    tokens = post_magic_code(client, extract_code(message)).json()

    [project] = client.get("/projects", headers=get_bearer_headers(tokens)).json()
    assert (project["id"], project["role"]) == (manager_device.project_id, "viewer")


def test_new_user_is_invited_in_language_of_inviter(
    client: TestClient, mailbox: Mailbox, manager_device: Device
) -> None:
    client.patch("/me", json={"language": "de"}, headers=get_auth_headers(manager_device.user))

    membership = manager_device.create("membership")

    assert mailbox.deliver_messages(membership["email"])[0]["Subject"].startswith("Einladung")


def test_project_name_stays_text(mailbox: Mailbox, manager_device: Device) -> None:
    [project] = manager_device.pull_rows("project")
    manager_device.update("project", project, name="<b>Lane</b>\r\nBcc: x@example.com")

    membership = manager_device.create("membership")

    [message] = mailbox.deliver_messages(membership["email"])
    assert "Bcc" not in message
    assert "&lt;b&gt;Lane" in message.get_body(["html"]).get_content()


def test_removing_member_cancels_unsent_invitation(
    mailbox: Mailbox, manager_device: Device
) -> None:
    membership = manager_device.create("membership")

    manager_device.delete("membership", membership)

    assert mailbox.deliver_messages(membership["email"]) == []


def test_invitation_beyond_rate_limit_is_rejected_in_every_project(
    manager_device: Device, other_project_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(rate_limits, "MAX_INVITATION_COUNT", 1)
    manager_device.create("membership")

    response = other_project_device.send(other_project_device.build_create("membership"))

    assert get_error(response) == (429, "rate_limited")
    assert len(other_project_device.pull_rows("membership")) == 1
