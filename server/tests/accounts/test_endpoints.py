import pytest
from sqlalchemy import func, select

from evenside.database import Base
from tests.support.http import get_error, request_code


async def update_account(api, therapist, **changes):
    return await api.patch("/account", json=changes, headers=therapist.headers)


async def test_updates_only_the_given_fields(api, therapist):
    await update_account(api, therapist, displayName="  Işık Terapi <b> ")
    await update_account(api, therapist, locale="zh-Hans")

    account = (await api.get("/account", headers=therapist.headers)).json()
    assert (account["displayName"], account["locale"]) == ("Işık Terapi <b>", "zh-Hans")


@pytest.mark.parametrize("display_name", [None, "", "  "])
async def test_clears_the_display_name(api, therapist, display_name):
    await update_account(api, therapist, displayName="Name")

    assert (await update_account(api, therapist, displayName=display_name)).json()["displayName"] is None


@pytest.mark.parametrize("changes", [{"locale": "sv"}, {"displayName": "x" * 101}, {"displayName": "a\x00b"}])
async def test_refuses_invalid_changes(api, therapist, changes):
    assert get_error(await update_account(api, therapist, **changes)) == (422, "validation_error")


async def test_deletion_leaves_only_the_ip_address_counters(api, therapist, online_session, db_session):
    await request_code(api)

    await api.delete("/account", headers=therapist.headers)

    row_counts = {
        table.name: await db_session.scalar(select(func.count()).select_from(table))
        for table in Base.metadata.sorted_tables
    }
    assert {name: row_count for name, row_count in row_counts.items() if row_count} == {"rate_limit_counters": 2}


async def test_deletion_revokes_every_token_of_that_account_only(api, sign_in, therapist):
    other_device = await sign_in()
    other_therapist = await sign_in("other@example.com")

    await api.delete("/account", headers=therapist.headers)

    assert (await api.get("/account", headers=therapist.headers)).status_code == 401
    assert (await api.get("/account", headers=other_device.headers)).status_code == 401
    assert (await api.get("/account", headers=other_therapist.headers)).status_code == 200


async def test_deletion_ends_the_session_for_both_sides(api, therapist, therapist_socket, client_socket):
    await api.delete("/account", headers=therapist.headers)

    assert await client_socket.wait_for_close_code() == "session_ended"
    assert await therapist_socket.wait_for_close_code() == "session_ended"


async def test_deletion_refuses_reconnects_as_session_ended(
    api, therapist, connect_socket, therapist_auth, client_auth
):
    await api.delete("/account", headers=therapist.headers)

    assert (await connect_socket(client_auth)).refusal_code == "session_ended"
    assert (await connect_socket(therapist_auth)).refusal_code == "session_ended"
