from flask import Response, request
from flask_wtf import CSRFProtect

csrf = CSRFProtect()

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def check_csrf_token() -> None:
    csrf.protect()


def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    # A club's computer is often shared: Back must show no member data after sign-out.
    is_static = request.endpoint == "console.static"
    response.headers["Cache-Control"] = "max-age=300" if is_static else "no-store"
    return response
