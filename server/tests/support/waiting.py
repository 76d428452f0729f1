import asyncio

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.005


async def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if value := get_value():
                return value

            await asyncio.sleep(POLL_INTERVAL_SECONDS)
