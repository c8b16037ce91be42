import pytest

from tests.accounts.sign_in_steps import PHONE, get_sent_code, get_wrong_code


@pytest.fixture
def account(sign_in, client):
    """A signed-in user who has asked for a deletion code on the web."""
    account = sign_in(phone=PHONE)
    client.post("/delete-account", data={"phone": "٥٥١٢ ٣٤٥٦"})
    return account


def confirm_deletion(client, **overrides):
    form = {"phone": "٥٥١٢ ٣٤٥٦", "code": get_sent_code(), "confirmation": "حذف"}
    return client.post("/delete-account/confirm", data=form | overrides)


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/delete-account"])
def test_page_is_arabic_and_names_the_support_address(client, path):
    page = client.get(path).text

    assert '<html lang="ar" dir="rtl">' in page
    assert "mailto:support@bashirni.example" in page


def test_app_info_links_to_the_public_origin(client, override_settings):
    override_settings(public_base_url="https://bashirni.example")

    assert client.get("/app-info").json == {
        "termsUrl": "https://bashirni.example/terms",
        "privacyUrl": "https://bashirni.example/privacy",
        "supportEmail": "support@bashirni.example",
    }


def test_code_and_confirmation_word_delete_the_account(client, account):
    assert "حُذف حسابك" in confirm_deletion(client).text
    assert account.get("/me").status_code == 401


def test_wrong_code_deletes_nothing(client, account):
    assert "الرمز غير صحيح" in confirm_deletion(client, code=get_wrong_code()).text
    assert account.get("/me").status_code == 200


def test_missing_confirmation_word_deletes_nothing(client, account):
    assert "لتأكيد الحذف" in confirm_deletion(client, confirmation="نعم").text
    assert account.get("/me").status_code == 200


def test_web_form_shares_the_limit_on_attempts(client, account):
    statuses = [confirm_deletion(client, code=get_wrong_code()).status_code for _ in range(5)]

    assert statuses == [401] * 4 + [429]


def test_repeated_request_shows_the_form_for_the_outstanding_code(client, account):
    assert 'name="code"' in client.post("/delete-account", data={"phone": PHONE}).text


def test_number_without_an_account_is_told_so_only_after_the_code(client):
    code_page = client.post("/delete-account", data={"phone": PHONE}).text

    assert "لا يوجد حساب" not in code_page
    assert "لا يوجد حساب" in confirm_deletion(client).text


@pytest.mark.parametrize(
    ("phone", "expected_text"),
    [("", "8 أرقام"), ("22123456", "ليس رقم هاتف نقال"), ("+966551234567", "كويتية فقط")],
)
def test_invalid_number_is_explained(client, phone, expected_text):
    response = client.post("/delete-account", data={"phone": phone})

    assert response.status_code == 422
    assert expected_text in response.text


def test_malformed_code_is_explained(client, account):
    assert "6 أرقام" in confirm_deletion(client, code="12").text


@pytest.mark.parametrize("path", ["/delete-account", "/delete-account/confirm"])
def test_typed_markup_stays_text(client, path):
    page = client.post(path, data={"phone": '"><b>bold</b>'}).text

    assert "&lt;b&gt;bold" in page
    assert "<b>" not in page
