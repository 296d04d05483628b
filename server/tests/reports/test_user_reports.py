from uuid import uuid4

from sqlalchemy import select

from dayleaf.reports.models import Report


async def report_user(client, account, user_id, reason="offensive_name"):
    path = f"/v1/users/{user_id}/reports"
    return await client.post(path, json={"reason": reason}, headers=account.headers)


async def test_report_keeps_the_name_as_it_was(client, database, ada, ben):
    await report_user(client, ada, ben.id)
    await client.patch("/v1/me", json={"display_name": "Renamed"}, headers=ben.headers)

    report = await database.scalar(select(Report))
    assert (report.reporter_id, report.target_id, report.reported_text) == (ada.id, ben.id, "Ben")


async def test_second_report_replaces_the_first(client, database, ada, ben):
    await report_user(client, ada, ben.id, "offensive_name")
    await report_user(client, ada, ben.id, "impersonation")

    assert list(await database.scalars(select(Report.reason))) == ["impersonation"]


async def test_unknown_user_cannot_be_reported(client, ada):
    assert (await report_user(client, ada, uuid4())).status_code == 404


async def test_user_cannot_report_themselves(client, ada):
    assert (await report_user(client, ada, ada.id)).status_code == 404
