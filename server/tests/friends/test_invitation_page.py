async def test_page_shows_the_code_and_links_to_the_app(client):
    response = await client.get("/invite/k7qm4xtp")

    assert "K7QM 4XTP" in response.text
    assert 'href="dayleaf://invite/K7QM4XTP"' in response.text


async def test_page_does_not_reveal_whether_the_code_exists(client, create_account):
    page_without_owner = await client.get("/invite/K7QM4XTP")
    await create_account(friend_code="K7QM4XTP")

    assert (await client.get("/invite/K7QM4XTP")).text == page_without_owner.text


async def test_page_follows_the_browsers_language(client):
    response = await client.get("/invite/K7QM4XTP", headers={"Accept-Language": "he-IL"})

    assert 'dir="rtl"' in response.text
    assert "לומדים יחד" in response.text


async def test_malformed_code_gets_an_explanation_and_is_not_echoed(client):
    response = await client.get("/invite/<b>K7")

    assert response.status_code == 404
    assert "This invitation link is incomplete" in response.text
    assert "K7" not in response.text
