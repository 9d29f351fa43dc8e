import gc

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from trenchline.api import create_api
from trenchline.body_limit import BodyLimitMiddleware
from trenchline.settings import get_settings


def create_app() -> FastAPI:
    app = create_api()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=get_settings().cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Range", "Retry-After"],
    )
    return app


app = create_app()

# Exempts the objects created at import from garbage collection, which otherwise rescans them
# several times a second under load.
gc.freeze()
# A batch keeps tens of thousands of objects alive, and the default of 700 rescans them repeatedly.
gc.set_threshold(50_000)
