"""The routes and their OpenAPI document. Importing this module reads no settings."""

import json
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from trenchline import client_config, health
from trenchline.accounts.router import router as accounts_router
from trenchline.error_handlers import register_error_handlers
from trenchline.files.router import router as files_router
from trenchline.imports.router import router as imports_router
from trenchline.live.router import router as live_router
from trenchline.memberships.router import router as members_router
from trenchline.outbox.router import router as outbox_router
from trenchline.projects.router import router as projects_router
from trenchline.schemas import ErrorResponse
from trenchline.sync.router import router as sync_router

ROUTERS = [
    health.router,
    client_config.router,
    accounts_router,
    members_router,
    files_router,
    live_router,
    projects_router,
    outbox_router,
    sync_router,
    imports_router,
]


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api() -> FastAPI:
    api = FastAPI(
        title="Trenchline",
        version=version("trenchline"),
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse, "description": "Rejected request"}},
        # The documentation pages load scripts from a third-party CDN.
        docs=None,
    )
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"
