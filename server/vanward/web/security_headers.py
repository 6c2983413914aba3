from starlette.types import ASGIApp, Message, Receive, Scope, Send

# There is no form-action: browsers apply it to redirects, and Pay redirects to the provider.
CONTENT_SECURITY_POLICY = (
    b"default-src 'self'; img-src 'self' data:; object-src 'none'; "
    b"base-uri 'none'; frame-ancestors 'none'"
)

DEFAULT_HEADERS = {
    b"cache-control": b"no-store",
    b"content-security-policy": CONTENT_SECURITY_POLICY,
    # The URL of a private page is its secret.
    b"referrer-policy": b"same-origin",
    # Browsers ignore it over plain HTTP.
    b"strict-transport-security": b"max-age=31536000",
    b"x-content-type-options": b"nosniff",
}


class SecurityHeadersMiddleware:
    """Adds each of DEFAULT_HEADERS that a response does not set itself."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = message.get("headers", [])
                names = {name for name, _ in headers}
                defaults = [header for header in DEFAULT_HEADERS.items() if header[0] not in names]
                message["headers"] = [*headers, *defaults]
            await send(message)

        await self.app(scope, receive, send_with_headers)
