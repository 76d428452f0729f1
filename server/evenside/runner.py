"""Runs the application in Uvicorn, configured for many mostly idle WebSockets."""

import gc
import logging
from contextlib import suppress

import uvicorn
from starlette.types import ASGIApp

from evenside.config import Settings
from evenside.realtime.transport import MAX_MESSAGE_BYTES

logger = logging.getLogger(__name__)

SHUTDOWN_TIMEOUT_SECONDS = 10
# With the default thresholds, full collections over thousands of sockets pause the relay.
GC_THRESHOLDS = (50_000, 20, 100)


def create_uvicorn_config(app: ASGIApp, settings: Settings) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        # Uvicorn's access log and its INFO lines hold IP addresses.
        access_log=False,
        log_level="warning",
        log_config=None,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws="websockets-sansio",
        ws_max_size=MAX_MESSAGE_BYTES,
        # Compression buffers would be most of a socket's memory.
        ws_per_message_deflate=False,
        # Engine.IO sends its own pings.
        ws_ping_interval=None,
    )


def run_server(app: ASGIApp, settings: Settings) -> None:
    """Serve `app` until SIGINT or SIGTERM."""
    # Libraries stay at WARNING: their INFO lines hold URLs with purchase tokens.
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("evenside").setLevel(logging.INFO)

    config = create_uvicorn_config(app, settings)
    config.load()
    gc.collect()
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)

    logger.info("Starting on http://%s:%d", settings.host, settings.port)
    with suppress(KeyboardInterrupt):
        uvicorn.Server(config).run()
