from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from evenside import health
from evenside.accounts import endpoints as accounts
from evenside.auth import endpoints as auth
from evenside.body_limit import BodyLimitMiddleware
from evenside.entitlements import endpoints as entitlements
from evenside.exception_handlers import add_exception_handlers
from evenside.online_sessions import endpoints as online_sessions


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the HTTP API without its collaborators, which `create_app` adds."""
    api = FastAPI(
        title="Evenside",
        version=version("evenside"),
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    api.add_middleware(BodyLimitMiddleware)
    add_exception_handlers(api)
    for router in (auth.router, accounts.router, entitlements.router, online_sessions.router, health.router):
        api.include_router(router)

    return api
