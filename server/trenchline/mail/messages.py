"""Subject and body of each mail, in English and German."""

from dataclasses import dataclass
from html import escape

from trenchline.users.models import Language


@dataclass(frozen=True)
class MailContent:
    subject: str
    introduction: str
    button_label: str
    link: str
    footnote: str


ROLE_NAMES = {
    Language.ENGLISH: {"manager": "project manager", "field": "field worker", "viewer": "viewer"},
    Language.GERMAN: {"manager": "Projektleitung", "field": "Außendienst", "viewer": "Betrachter"},
}


def build_magic_link_content(language: Language, link: str, lifetime_minutes: int) -> MailContent:
    if language == Language.GERMAN:
        return MailContent(
            subject="Ihr Anmeldelink für Trenchline",
            introduction="Öffnen Sie diesen Link auf Ihrem Smartphone, um sich anzumelden.",
            button_label="Bei Trenchline anmelden",
            link=link,
            footnote=(
                f"Der Link gilt einmal und für {lifetime_minutes} Minuten. "
                "Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren."
            ),
        )
    return MailContent(
        subject="Your Trenchline sign-in link",
        introduction="Open this link on your phone to sign in.",
        button_label="Sign in to Trenchline",
        link=link,
        footnote=(
            f"The link works once and for {lifetime_minutes} minutes. "
            "If you did not ask for it, you can ignore this email."
        ),
    )


def build_invitation_content(
    language: Language,
    link: str,
    *,
    lifetime_days: int,
    inviter_name: str,
    project_name: str,
    role: str,
) -> MailContent:
    role_name = ROLE_NAMES[language][role]
    if language == Language.GERMAN:
        return MailContent(
            subject=f"Einladung zu „{project_name}“ in Trenchline",
            introduction=(
                f"{inviter_name} hat Sie zum Projekt „{project_name}“ eingeladen "
                f"(Rolle: {role_name}). Installieren Sie Trenchline auf Ihrem Smartphone und "
                "öffnen Sie dort diesen Link."
            ),
            button_label="Projekt öffnen",
            link=link,
            footnote=(
                f"Der Link gilt einmal und für {lifetime_days} Tage. Danach können Sie in der "
                "App mit dieser E-Mail-Adresse einen neuen Anmeldelink anfordern."
            ),
        )
    return MailContent(
        subject=f"Invitation to “{project_name}” on Trenchline",
        introduction=(
            f"{inviter_name} has invited you to the project “{project_name}” as a {role_name}. "
            "Install Trenchline on your phone, then open this link there."
        ),
        button_label="Open the project",
        link=link,
        footnote=(
            f"The link works once and for {lifetime_days} days. After that, ask for a new "
            "sign-in link in the app with this email address."
        ),
    )


def render_plain_text(content: MailContent) -> str:
    return f"{content.introduction}\n\n{content.link}\n\n{content.footnote}\n"


def render_html(content: MailContent, language: Language) -> str:
    """Render `content` as a document with inline styles, for mail clients and browsers."""
    return f"""<!doctype html>
<html lang="{language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{escape(content.subject)}</title>
</head>
<body style="margin:0;padding:26px 16px;background:#F5F7FA;color:#14202E;
  font:17px/1.45 Inter,-apple-system,'Segoe UI',Roboto,sans-serif">
<div style="max-width:420px;margin:0 auto;padding:26px;background:#FFFFFF;
  border:1px solid #DFE5EC;border-radius:21px;overflow-wrap:anywhere">
<p style="margin:0 0 16px;color:#24578A;font-weight:700">Trenchline</p>
<h1 style="margin:0 0 10px;font-size:22px;line-height:1.25">{escape(content.subject)}</h1>
<p style="margin:0 0 26px">{escape(content.introduction)}</p>
<a href="{escape(content.link)}" style="display:block;padding:15px;background:#2F6DAA;
  border-radius:12px;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none"
  >{escape(content.button_label)}</a>
<p style="margin:26px 0 0;color:#5B6878;font-size:15px">{escape(content.footnote)}</p>
</div>
</body>
</html>
"""
