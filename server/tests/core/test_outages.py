import pytest

from tests.accounts.sign_in_steps import request_code
from tests.support.responses import get_status_and_code


def test_health_is_200_when_the_database_answers(client):
    assert client.get("/health").status_code == 200


def test_health_is_503_without_the_database(create_other_app, closed_port):
    app = create_other_app(database_url=f"postgresql://127.0.0.1:{closed_port}/bashirni")

    assert get_status_and_code(app.test_client().get("/health")) == (503, "service_unavailable")


@pytest.mark.parametrize("port_fixture", ["closed_port", "unresponsive_port"])
def test_request_that_queues_a_task_succeeds_without_the_broker(
    create_other_app, sign_in, request, port_fixture
):
    app = create_other_app(broker_url=f"redis://127.0.0.1:{request.getfixturevalue(port_fixture)}")
    headers = {"Authorization": f"Bearer {sign_in().token}"}

    assert app.test_client().delete("/me", headers=headers).status_code == 202


def test_unexpected_exception_gives_the_error_shape_without_details(client, gateways):
    def raise_error(phone, code):
        raise RuntimeError("private detail")

    gateways.sms.on_send = raise_error

    response = request_code(client)

    assert get_status_and_code(response) == (500, "internal_error")
    assert "private detail" not in response.text
