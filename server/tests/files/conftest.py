from collections.abc import Callable
from functools import partial

import pytest
from fastapi.testclient import TestClient

from tests.factories import create_project, create_user
from tests.files.factories import Upload
from trenchline.projects.models import Project
from trenchline.users.models import User


@pytest.fixture
def manager() -> User:
    return create_user()


@pytest.fixture
def project(manager: User) -> Project:
    return create_project(manager)


@pytest.fixture
def create_upload(client: TestClient, manager: User, project: Project) -> Callable[..., Upload]:
    return partial(Upload, client, manager, project)


@pytest.fixture
def upload(create_upload: Callable[..., Upload]) -> Upload:
    """A started upload of a PDF file, with no bytes sent."""
    upload = create_upload()
    upload.start().raise_for_status()
    return upload
