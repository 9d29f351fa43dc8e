from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import select

from tests.accounts.factories import create_magic_code, post_magic_code
from tests.factories import create_email, create_user
from tests.mail.mailbox import Mailbox, extract_code, extract_link
from trenchline.accounts.models import MagicLink
from trenchline.database import open_transaction


def request_link(client: TestClient, email: str) -> Response:
    return client.post("/auth/magic", json={"email": email})


def test_mailed_code_signs_in(client: TestClient, mailbox: Mailbox) -> None:
    user = create_user()
    request_link(client, f" {user.email.upper()}")
    [message] = mailbox.deliver_messages(user.email)

    response = post_magic_code(client, extract_code(message))

    assert response.json()["user"]["id"] == str(user.id)


def test_code_works_once_under_concurrent_use(client: TestClient) -> None:
    code = create_magic_code(create_user())

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: post_magic_code(client, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_expired_code_is_rejected(client: TestClient) -> None:
    code = create_magic_code(create_user(), lifetime=timedelta(0))

    assert post_magic_code(client, code).json()["code"] == "invalid_magic_link"


def test_stored_value_is_not_a_usable_code(client: TestClient) -> None:
    user = create_user()
    create_magic_code(user)
    with open_transaction() as session:
        link = session.scalars(select(MagicLink).where(MagicLink.user_id == user.id)).one()

    assert post_magic_code(client, link.code_sha256).status_code == 401


def test_landing_page_links_to_app(client: TestClient, mailbox: Mailbox) -> None:
    user = create_user()
    request_link(client, user.email)
    [message] = mailbox.deliver_messages(user.email)

    page = client.get(extract_link(message))

    assert f'href="trenchline://magic-link?code={extract_code(message)}"' in page.text


def test_landing_page_does_not_consume_code(client: TestClient) -> None:
    code = create_magic_code(create_user())

    client.get("/auth/magic", params={"code": code}).raise_for_status()

    assert post_magic_code(client, code).status_code == 200


def test_landing_page_escapes_code(client: TestClient) -> None:
    page = client.get("/auth/magic", params={"code": '"><script>'})

    assert "code=%22%3E%3Cscript%3E" in page.text


def test_response_does_not_reveal_account(client: TestClient) -> None:
    known = request_link(client, create_user().email)
    unknown = request_link(client, create_email())

    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)


def test_unknown_email_receives_no_mail(client: TestClient, mailbox: Mailbox) -> None:
    email = create_email()

    request_link(client, email)

    assert mailbox.deliver_messages(email) == []


def test_requests_are_rate_limited_without_an_account(client: TestClient) -> None:
    email = create_email()

    assert [request_link(client, email).status_code for _ in range(6)] == [204] * 5 + [429]
