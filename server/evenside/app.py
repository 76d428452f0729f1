from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.types import ASGIApp

from evenside.api import create_api
from evenside.auth.sign_in_codes import generate_random_code
from evenside.clock import Clock, get_system_time
from evenside.config import Settings
from evenside.context import Context
from evenside.database import create_engine
from evenside.entitlements.verifier import PurchaseVerifiers
from evenside.hashing import SecretHasher
from evenside.jobs import run_scheduler
from evenside.mail.mailer import Mailer
from evenside.realtime.server import RealtimeServer


def create_app(
    settings: Settings,
    mailer: Mailer,
    purchase_verifiers: PurchaseVerifiers,
    *,
    generate_sign_in_code: Callable[[], str] = generate_random_code,
    get_now: Clock = get_system_time,
) -> ASGIApp:
    """Return the ASGI application that serves the HTTP API and Socket.IO."""
    engine = create_engine(settings.database_url)
    context = Context(
        settings=settings,
        get_now=get_now,
        create_db_session=async_sessionmaker(engine, expire_on_commit=False),
        hasher=SecretHasher(settings.bcrypt_rounds),
        mailer=mailer,
        generate_sign_in_code=generate_sign_in_code,
    )
    realtime_server = RealtimeServer(context)

    @asynccontextmanager
    async def run_services(_api: FastAPI) -> AsyncIterator[None]:
        with run_scheduler(context):
            async with realtime_server.run_background_tasks():
                yield

        await engine.dispose()

    api = create_api(run_services)
    api.state.context = context
    api.state.purchase_verifiers = purchase_verifiers
    api.state.on_online_session_change = realtime_server.handle_change
    api.add_middleware(
        CORSMiddleware,
        allow_origins=settings.allowed_origins,
        allow_methods=["GET", "HEAD", "POST", "PATCH", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    app: ASGIApp = socketio.ASGIApp(realtime_server.socket_server, api)

    return app
