import pytest

from bashirni.moderation.reports import list_open_reports
from tests.accounts.sign_in_steps import PHONE, get_sent_code, sign_in_with_code
from tests.ads.builders import create_car_ad
from tests.support.client import run_isolated
from tests.support.responses import get_status_and_code

REASON = "إعلان مضلّل"


@pytest.fixture
def run_command(app):
    return lambda *args: run_isolated(
        app.test_cli_runner().invoke, args=["moderation", *map(str, args)], catch_exceptions=False
    )


@pytest.fixture
def advertiser(sign_in):
    return sign_in(phone=PHONE)


@pytest.fixture
def report(advertiser, sign_in):
    ad = create_car_ad(advertiser.user)
    body = {"adId": str(ad.id), "reason": "fraud", "note": "طلب عربوناً\n\x1b[2J"}
    sign_in().post("/reports", json=body)
    return list_open_reports()[0]


def test_open_report_is_one_line_with_control_characters_escaped(run_command, report):
    (line,) = run_command("reports").output.splitlines()

    assert f"fraud advertiser={report.advertiser_id} ad={report.ad_id}" in line
    assert line.endswith(r"note='طلب عربوناً\n\x1b[2J'")


def test_dismissal_closes_the_report_and_keeps_the_ad(run_command, report, client):
    run_command("dismiss", report.id, "--reason", REASON)

    assert run_command("reports").output == ""
    assert client.get(f"/ads/{report.ad_id}").status_code == 200


def test_removal_hides_the_ad_and_closes_its_reports(run_command, report, client):
    run_command("remove-ad", report.ad_id, "--reason", REASON)

    assert run_command("reports").output == ""
    assert client.get(f"/ads/{report.ad_id}").status_code == 404


def test_owner_of_a_removed_ad_reads_the_reason(run_command, report, advertiser):
    run_command("remove-ad", report.ad_id, "--reason", REASON)

    (ad,) = advertiser.get("/me/ads").json["items"]
    assert (ad["state"], ad["removalReason"]) == ("removed", REASON)


def test_ban_ends_the_sessions_and_removes_the_ads(run_command, report, advertiser, client):
    run_command("ban", "--user-id", advertiser.user_id, "--reason", REASON)

    assert advertiser.get("/me").status_code == 401
    assert client.get(f"/ads/{report.ad_id}").status_code == 404


def test_banned_number_cannot_sign_in(run_command, advertiser, client):
    run_command("ban", "--user-id", advertiser.user_id, "--reason", REASON)

    assert get_status_and_code(sign_in_with_code(client)) == (403, "account_banned")


def test_ban_outlasts_deletion_of_the_account(run_command, advertiser, client, tasks):
    run_command("ban", "--user-id", advertiser.user_id, "--reason", REASON)
    client.post("/delete-account", data={"phone": PHONE})
    form = {"phone": PHONE, "code": get_sent_code(), "confirmation": "حذف"}
    assert "حُذف حسابك" in client.post("/delete-account/confirm", data=form).text
    tasks.run_queued()

    assert get_status_and_code(sign_in_with_code(client)) == (403, "account_banned")


def test_unbanned_number_signs_in_to_its_account(run_command, advertiser, client):
    run_command("ban", "--user-id", advertiser.user_id, "--reason", REASON)

    run_command("unban", "--phone", "5512 3456", "--reason", "قُبل الاعتراض")

    assert sign_in_with_code(client).json["user"]["id"] == str(advertiser.user_id)


def test_each_action_is_recorded_with_its_operator_and_reason(run_command, report):
    options = ("--reason", REASON, "--operator", "noura")
    run_command("dismiss", report.id, *options)
    run_command("remove-ad", report.ad_id, *options)
    run_command("ban", "--phone", PHONE, *options)
    run_command("unban", "--phone", PHONE, *options)

    lines = run_command("history").output.splitlines()

    assert [line.split()[2] for line in lines] == ["unban", "ban", "remove_ad", "dismiss_report"]
    assert all(line.endswith(f"operator='noura' reason='{REASON}'") for line in lines)


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (("dismiss", 999), "No open report has id 999."),
        (("remove-ad", 999), "Ad 999 does not exist"),
        (("ban", "--user-id", 10**17), "No account has id"),
        (("ban", "--phone", "123"), "Not a Kuwait mobile number."),
        (("ban",), "Give either --user-id or --phone."),
        (("unban", "--phone", PHONE), "The number is not banned."),
    ],
)
def test_refused_command_explains_and_records_nothing(run_command, arguments, expected_message):
    result = run_command(*arguments, "--reason", REASON)

    assert result.exit_code != 0
    assert expected_message in result.output
    assert run_command("history").output == ""
