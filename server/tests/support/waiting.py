import asyncio
import inspect

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.005


async def wait_until(get_value):
    """Return the first truthy result of `get_value`, which may be asynchronous."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value

            if value:
                return value

            await asyncio.sleep(POLL_INTERVAL_SECONDS)
