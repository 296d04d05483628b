from datetime import UTC, datetime

import httpx2
import pytest
from sqlalchemy import make_url, text

from dayleaf.app import create_app
from dayleaf.jobs import JOBS
from dayleaf.lessons.stock import store_stock_contents
from dev.database import connect_database, create_temporary_database, prepare_dev_database
from dev.logins import load_test_logins, seed_test_logins


async def request_from(app, client_host, method, path):
    transport = httpx2.ASGITransport(app, client=(client_host, 1234))
    async with httpx2.AsyncClient(transport=transport, base_url="http://localhost") as client:
        return await client.request(method, path)


async def test_dev_routes_refuse_other_clients(app):
    assert (await request_from(app, "192.168.1.20", "POST", "/dev/jobs/run")).status_code == 403


async def test_production_has_no_dev_routes(settings, services):
    app = create_app(settings, services)

    assert (await request_from(app, "127.0.0.1", "POST", "/dev/jobs/run")).status_code == 404


async def test_clock_route_sets_the_injected_clock(client, clock):
    await client.put("/dev/clock", json={"current_time": "2027-06-01T10:00:00+02:00"})

    assert clock.get_current_time() == datetime(2027, 6, 1, 8, tzinfo=UTC)


async def test_jobs_route_runs_every_job_even_without_the_catalog(client, create_account):
    await create_account()

    assert (await client.post("/dev/jobs/run")).json()["job_names"] == [job.name for job in JOBS]


@pytest.mark.parametrize("is_premium", [True, False])
async def test_entitlement_route_sets_premium(client, create_account, is_premium):
    account = await create_account(is_premium=not is_premium)

    await client.put(
        "/dev/entitlement", json={"email": account.user.email, "is_premium": is_premium}
    )

    home = (await client.get("/v1/home", headers=account.headers)).json()
    assert home["is_premium"] is is_premium


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("https://example.com", False)]
)
async def test_cors_allows_only_local_origins(client, origin, is_allowed):
    response = await client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


async def test_seeded_login_has_its_streak_after_seeding_twice(client, context):
    await store_stock_contents(context)
    await seed_test_logins(context)
    await seed_test_logins(context)
    login = load_test_logins()["free"]

    session = await client.post(
        "/v1/auth/sign-in", json={"email": login.email, "password": login.password}
    )

    headers = {"Authorization": f"Bearer {session.json()['session_token']}"}
    home = (await client.get("/v1/home", headers=headers)).json()
    assert home["streak"]["current"] == login.streak_days


async def test_database_with_foreign_tables_is_refused(database_url):
    with pytest.raises(SystemExit, match="did not create"):
        await prepare_dev_database(database_url)


async def test_own_database_is_migrated_and_accepted_on_restart():
    async with create_temporary_database(has_schema=False) as database_url:
        await prepare_dev_database(database_url)

        await prepare_dev_database(database_url)

        async with connect_database(make_url(database_url)) as connection:
            assert await connection.scalar(text("SELECT count(*) FROM users")) == 0
