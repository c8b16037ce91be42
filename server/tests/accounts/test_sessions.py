from functools import partial

import jwt
import pytest
from sqlalchemy import delete, select

from bashirni.accounts.models import DeviceSession
from bashirni.core.database import db
from tests.accounts.builders import create_user
from tests.accounts.sign_in_steps import register_push_token
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_status_and_code


def list_push_tokens():
    statement = select(DeviceSession.user_id, DeviceSession.push_token)
    return db.session.execute(statement.where(DeviceSession.push_token.is_not(None))).all()


def test_sign_out_revokes_the_token(sign_in):
    client = sign_in()

    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_revoked_token_is_refused_on_a_route_that_admits_guests(sign_in):
    client = sign_in()

    client.post("/auth/sign-out")

    assert client.get("/ads?category=car").status_code == 401


def test_sign_out_removes_only_that_devices_push_token(sign_in):
    phone = sign_in()
    tablet = sign_in(phone.user)
    register_push_token(phone, "phone-token")
    register_push_token(tablet, "tablet-token")

    phone.post("/auth/sign-out")

    assert list_push_tokens() == [(tablet.user_id, "tablet-token")]


def test_push_token_belongs_to_the_last_session_that_registered_it(sign_in):
    previous_user, next_user = sign_in(), sign_in()
    register_push_token(previous_user)

    register_push_token(next_user)

    assert list_push_tokens() == [(next_user.user_id, "token-1")]


def test_concurrent_registrations_of_one_push_token_all_succeed(sign_in):
    responses = run_concurrently([partial(register_push_token, sign_in()) for _ in range(6)])

    assert {response.status_code for response in responses} == {204}
    assert len(list_push_tokens()) == 1


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_gives_401(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert get_status_and_code(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_gives_401(client, sign_in, key, algorithm):
    claims = jwt.decode(sign_in().token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm)

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_token_is_refused_when_a_restored_database_reuses_its_session_id(sign_in, clock):
    client = sign_in()
    session_id = db.session.scalar(delete(DeviceSession).returning(DeviceSession.id))
    clock.shift(60)
    db.session.add(DeviceSession(id=session_id, user=create_user()))

    assert client.get("/me").status_code == 401
