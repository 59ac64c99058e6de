"""The FastAPI configuration shared by both APIs."""

from collections.abc import Sequence
from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from starlette.types import Lifespan

from otide.http.errors import ErrorResponse, add_error_handlers

ERROR_DESCRIPTIONS = {"4XX": "The request was refused", "5XX": "The request failed"}
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}

# For a route that does not return JSON, whose errors FastAPI would document in its media type.
JSON_ERROR_RESPONSES: dict[int | str, dict[str, object]] = {
    status: {"description": description, "content": ERROR_CONTENT}
    for status, description in ERROR_DESCRIPTIONS.items()
}


def create_api(
    *,
    title: str,
    routers: Sequence[APIRouter],
    base_path: str = "/",
    lifespan: Lifespan[FastAPI] | None = None,
) -> FastAPI:
    api = FastAPI(
        title=title,
        version=version("otide"),
        servers=[{"url": base_path}],
        lifespan=lifespan,
        # The interactive pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            status: {"description": description, "model": ErrorResponse}
            for status, description in ERROR_DESCRIPTIONS.items()
        },
    )
    add_error_handlers(api)
    for router in routers:
        api.include_router(router)
    return api
