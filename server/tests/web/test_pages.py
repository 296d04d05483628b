from datetime import timedelta

import pytest

from dayleaf.languages import Language
from tests.support.sign_in import get_link_token


@pytest.mark.parametrize("language", Language)
async def test_public_pages_render_in_every_language(client, language):
    expected_direction = "rtl" if language == "he" else "ltr"

    for path in ["/help", "/privacy", "/terms", "/delete-account"]:
        response = await client.get(path, params={"lang": language})

        assert f'<html lang="{language}" dir="{expected_direction}">' in response.text


async def test_page_language_follows_the_browser(client):
    expected_by_header = {
        "pt-BR,pt;q=0.9,en;q=0.8": "pt",
        "ru, he;q=0.5": "he",
        "iw": "he",
        "DE-at": "de",
        "ar": "en",
        ";;,*": "en",
    }

    for header, expected in expected_by_header.items():
        response = await client.get("/terms?lang=xx", headers={"Accept-Language": header})

        assert f'<html lang="{expected}"' in response.text, header


async def test_privacy_policy_lists_every_data_category(client):
    page = (await client.get("/privacy")).text

    for category in ["Contact info", "User content", "Identifiers", "Usage data", "Diagnostics"]:
        assert f"<dt>{category}</dt>" in page


async def test_help_page_links_to_the_support_address(client, context):
    page = (await client.get("/help")).text

    assert f'href="mailto:{context.settings.support_email}"' in page


async def test_link_page_opens_the_app_with_the_token(client, receive_code_mail):
    mail = await receive_code_mail()

    response = await client.get(mail.link_url)

    assert f'href="dayleaf://sign-in-link?token={get_link_token(mail)}"' in response.text


async def test_link_page_does_not_leak_its_url(client, receive_code_mail):
    response = await client.get((await receive_code_mail()).link_url)

    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert response.headers["Cache-Control"] == "no-store"


async def test_link_page_explains_an_expired_link(client, clock, receive_code_mail):
    mail = await receive_code_mail(language="de")
    clock.advance(timedelta(minutes=15))

    response = await client.get(mail.link_url)

    assert response.status_code == 410
    assert "<h1>Dieser Link ist abgelaufen</h1>" in response.text


async def test_markup_in_query_and_form_stays_text(client):
    markup = '"><script>alert(1)</script>'

    link_page = await client.get("/sign-in-link", params={"token": markup, markup: "1"})
    form_page = await client.post("/delete-account", data={"email": markup})

    assert (link_page.status_code, form_page.status_code) == (410, 422)
    assert "<script>" not in link_page.text + form_page.text


async def test_association_files_name_the_configured_apps(client, context):
    context.settings = context.settings.model_copy(
        update={
            "apple_team_id": "TEAM123456",
            "apple_bundle_id": "app.dayleaf",
            "android_package_name": "app.dayleaf",
            "android_certificate_fingerprints": ["AA:BB"],
        }
    )

    apple = (await client.get("/.well-known/apple-app-site-association")).json()
    android = (await client.get("/.well-known/assetlinks.json")).json()

    assert apple["applinks"]["details"][0]["appIDs"] == ["TEAM123456.app.dayleaf"]
    assert {"/": "/sign-in-link*"} in apple["applinks"]["details"][0]["components"]
    assert android[0]["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
