from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from houselights.core.error_handlers import build_error_response
from houselights.core.errors import RequestTooLargeError


def is_plain_text_refusal(start_message: Message) -> bool:
    if start_message["status"] != RequestTooLargeError.status_code:
        return False
    return Headers(raw=start_message["headers"]).get("content-type", "").startswith("text/plain")


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 replaced by a `{code, message}` one."""

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            if message["type"] == "http.response.start":
                is_refused = is_plain_text_refusal(message)
            if not is_refused:
                await send(message)

        await self.app(scope, receive, send_unless_refused)
        if is_refused:
            await build_error_response(RequestTooLargeError())(scope, receive, send)
