"""Lesson requests against an `ApiProcess`."""


async def open_daily_lesson(api, account):
    response = await api.client.post("/v1/lessons/daily", headers=account.headers)
    assert response.status_code == 200, response.text
    return response.json()


async def wait_for_lesson(api, account, lesson_id, **expected_fields):
    """Poll the lesson, as the app does, and return it once it has `expected_fields`."""
    lesson = {}

    async def has_expected_fields():
        response = await api.client.get(f"/v1/lessons/{lesson_id}", headers=account.headers)
        lesson.update(response.json())
        return expected_fields.items() <= lesson.items()

    await api.wait_until(has_expected_fields)
    return lesson
