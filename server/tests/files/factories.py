import hashlib
from io import BytesIO
from typing import Any
from uuid import UUID, uuid4

from httpx2 import Client, Response
from PIL import Image

from tests.device import Device
from tests.factories import get_auth_headers
from trenchline.projects.models import Project
from trenchline.users.models import User

PDF_CONTENT = b"%PDF-1.7\n" + bytes(range(256)) * 16


class Upload:
    """The requests of one upload. Keyword arguments override the body of `POST /files`."""

    def __init__(
        self,
        client: Client,
        user: User,
        project: Project,
        content: bytes = PDF_CONTENT,
        **overrides: Any,
    ) -> None:
        self.client = client
        self.content = content
        self.device = Device(client, user, str(project.id))
        self.headers = get_auth_headers(user)
        self.body = {
            "id": str(uuid4()),
            "projectId": str(project.id),
            "name": "plan.pdf",
            "mime": "application/octet-stream",
            "sizeBytes": len(content),
            "sha256": hashlib.sha256(content).hexdigest(),
        } | overrides
        self.file_id = UUID(self.body["id"])
        self.url = f"/files/{self.file_id}"

    def start(self) -> Response:
        return self.client.post("/files", json=self.body, headers=self.headers)

    def send_chunk(self, offset: int = 0, end_offset: int | None = None) -> Response:
        files = {"chunk": self.content[offset:end_offset]}
        return self.client.put(f"{self.url}?offset={offset}", files=files, headers=self.headers)

    def send_all(self) -> Response:
        self.start().raise_for_status()
        return self.send_chunk()

    def download(self, **headers: str) -> Response:
        return self.client.get(self.url, headers=self.headers | headers)

    def download_thumbnail(self) -> Response:
        return self.client.get(f"{self.url}/thumbnail", headers=self.headers)

    def create_document(self, **overrides: Any) -> dict[str, Any]:
        payload = {key: self.body[key] for key in ("name", "mime", "sizeBytes", "sha256")}
        payload |= {"folder": "plans", "fileRef": str(self.file_id)} | overrides
        return self.device.create("document", **payload)


def upload_file(
    client: Client, user: User, project: Project, content: bytes, **overrides: Any
) -> UUID:
    upload = Upload(client, user, project, content, **overrides)
    upload.send_all().raise_for_status()
    return upload.file_id


def create_image(image_format: str, size: tuple[int, int] = (1200, 800), **options: Any) -> bytes:
    stream = BytesIO()
    Image.new("RGB", size, "orange").save(stream, image_format, **options)
    return stream.getvalue()
