import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.client import ApiClient, get_error


def test_request_without_a_token_is_refused(anonymous):
    assert get_error(anonymous.get("/me")) == (401, "unauthorized")


def test_token_with_a_wrong_signature_is_refused(app, customer, stranger):
    claims, _ = customer.token.rsplit(".", 1)
    _, other_signature = stranger.token.rsplit(".", 1)

    assert ApiClient(app, token=f"{claims}.{other_signature}").get("/me").status_code == 401


def test_sign_out_revokes_the_token(customer):
    customer.post("/auth/sign-out")

    assert customer.get("/me").status_code == 401


def test_session_ends_after_thirty_idle_days(customer, clock):
    clock.advance(days=30)

    assert customer.get("/me").status_code == 401


def test_use_extends_the_session(customer, clock):
    clock.advance(days=29)
    customer.get("/me")
    clock.advance(days=29)

    assert customer.get("/me").status_code == 200


def test_socket_without_a_token_is_refused(anonymous, connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket(anonymous)
