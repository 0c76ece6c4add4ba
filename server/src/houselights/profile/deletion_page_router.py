"""The web page that deletes an account without the app, as the app stores require."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from houselights.accounts import codes
from houselights.accounts.dependencies import ClientIpAddress
from houselights.accounts.schemas import normalize_code, normalize_email
from houselights.context import Context
from houselights.core.errors import ApiError
from houselights.core.templating import render_page
from houselights.profile import deletion

INVALID_EMAIL_MESSAGE = "Enter an address like name@example.com."

router = APIRouter(include_in_schema=False)


def render_step(
    step: str, email: str = "", error_message: str = "", status_code: int = 200
) -> HTMLResponse:
    return render_page(
        "profile/templates/deletion_page.html",
        status_code=status_code,
        step=step,
        email=email,
        error_message=error_message,
    )


@router.get("/delete-account")
async def show_deletion_page() -> HTMLResponse:
    return render_step("email")


@router.post("/delete-account")
async def submit_deletion_page(
    context: Context,
    ip_address: ClientIpAddress,
    email: Annotated[str, Form()] = "",
    code: Annotated[str, Form()] = "",
) -> HTMLResponse:
    """Without `code`, e-mail one. With it, delete the account."""
    try:
        email = normalize_email(email)
    except ValueError:
        return render_step("email", email, INVALID_EMAIL_MESSAGE, 422)
    try:
        if not code:
            await codes.send_code(context, email, ip_address)
            return render_step("code", email)
        await deletion.delete_account_with_code(context, email, normalize_code(code))
    except ApiError as error:
        return render_step("code" if code else "email", email, error.message, error.status_code)
    return render_step("done", email)
