"""The page between a mail client and the app.

Mail clients do not open custom URL schemes, and mail scanners request every link. This page
only forwards the code to the app and never reads the database.
"""

from urllib.parse import urlencode

from fastapi.responses import HTMLResponse

from trenchline.mail.messages import MailContent, render_html
from trenchline.users.models import Language

APP_LINK = "trenchline://magic-link"
HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
}


def render_landing_page(code: str, language: Language) -> HTMLResponse:
    link = f"{APP_LINK}?{urlencode({'code': code})}"
    return HTMLResponse(render_html(_build_content(language, link), language), headers=HEADERS)


def _build_content(language: Language, link: str) -> MailContent:
    if language == Language.GERMAN:
        return MailContent(
            subject="Weiter in der App",
            introduction="Tippen Sie auf die Schaltfläche, um sich in Trenchline anzumelden.",
            button_label="Trenchline öffnen",
            link=link,
            footnote=(
                "Es passiert nichts? Öffnen Sie die E-Mail auf dem Smartphone, auf dem "
                "Trenchline installiert ist."
            ),
        )
    return MailContent(
        subject="Continue in the app",
        introduction="Tap the button to sign in to Trenchline.",
        button_label="Open Trenchline",
        link=link,
        footnote="Nothing happens? Open the email on the phone that has Trenchline installed.",
    )
