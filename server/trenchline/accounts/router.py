from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import HTMLResponse

from trenchline.accounts import rate_limits, service, sessions
from trenchline.accounts.landing_page import render_landing_page
from trenchline.accounts.magic_links import LANDING_PAGE_PATH
from trenchline.accounts.schemas import (
    Account,
    AccountUpdate,
    LoginRequest,
    MagicLinkRequest,
    MagicLinkVerification,
    PasswordChange,
    RefreshRequest,
    SessionResponse,
    Token,
)
from trenchline.authentication import CurrentClaims, CurrentUserId
from trenchline.database import open_transaction
from trenchline.mail.service import queue_magic_link
from trenchline.users.models import Language

router = APIRouter(tags=["accounts"])


async def get_client_address(request: Request) -> str:
    """Behind a proxy in FORWARDED_ALLOW_IPS, Uvicorn takes this from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


@router.post("/auth/login")
def login(body: LoginRequest, client_address: ClientAddress) -> SessionResponse:
    return service.sign_in_with_password(body.email, body.password, client_address)


@router.post("/auth/refresh")
def refresh_session(body: RefreshRequest) -> SessionResponse:
    """The submitted refresh token stays valid until the returned one is used."""
    with open_transaction() as session:
        return sessions.renew_session(session, body.refresh_token)


@router.post("/auth/logout", status_code=204)
def logout(body: RefreshRequest) -> None:
    with open_transaction() as session:
        sessions.end_session(session, body.refresh_token)


@router.post("/auth/magic", status_code=204)
def request_magic_link(body: MagicLinkRequest, client_address: ClientAddress) -> None:
    """Does the same work and returns the same response whether or not the account exists."""
    limits = rate_limits.get_magic_link_limits(body.email, client_address)
    with open_transaction() as session:
        rate_limits.consume_limits(session, limits)
        queue_magic_link(session, body.email, body.language)


@router.get(LANDING_PAGE_PATH, include_in_schema=False)
async def show_landing_page(
    code: Annotated[Token, Query()], language: Language = Language.ENGLISH
) -> HTMLResponse:
    return render_landing_page(code, language)


@router.post("/auth/magic/verify")
def verify_magic_link(body: MagicLinkVerification) -> SessionResponse:
    with open_transaction() as session:
        return service.sign_in_with_magic_link(session, body.code)


@router.get("/me")
def get_me(user_id: CurrentUserId) -> Account:
    with open_transaction() as session:
        return Account.model_validate(service.get_user(session, user_id))


@router.patch("/me")
def update_me(body: AccountUpdate, user_id: CurrentUserId) -> Account:
    with open_transaction() as session:
        return Account.model_validate(service.update_account(session, user_id, body))


@router.put("/me/password")
def change_password(body: PasswordChange, claims: CurrentClaims) -> Account:
    """Revokes every session of the user except the calling one."""
    return Account.model_validate(service.change_password(claims, body))
