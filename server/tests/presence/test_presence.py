from functools import partial

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.clock import advance_time
from tests.support.database import get_row
from tests.support.notifications import count_notifications
from tests.support.orders import approve_earner, build_position, create_accepted_request, get_order
from tests.support.presence import get_stored_position, put_position, put_presence, send_position
from tumako.notifications.models import NotificationType
from tumako.presence.models import ShopperPresence


def is_online(client):
    return client.get("/presence").json["online"]


def test_user_who_never_went_online_is_offline(customer):
    assert not is_online(customer)
    assert customer.delete("/presence").json["online"] is False


def test_going_online_needs_approval_for_that_role(shopper):
    assert get_error(put_presence(shopper, "courier")) == (403, "not_approved")


def test_going_online_needs_consent(customer):
    approve_earner(customer, "shopper")

    assert get_error(put_presence(customer)) == (403, "location_consent_required")


def test_going_online_is_refused_after_a_deletion_request(create_client, clock):
    client = create_client(location_consent_at=clock.now, deletion_requested_at=clock.now)
    approve_earner(client, "shopper")

    assert get_error(put_presence(client)) == (403, "deletion_requested")


@pytest.mark.parametrize(
    ("field", "value"), [("lat", 91), ("lat", "NaN"), ("lng", None), ("role", "vendor")]
)
def test_invalid_presence_names_the_field(shopper, field, value):
    assert list(put_presence(shopper, **{field: value}).json["fields"]) == [field]


@pytest.mark.parametrize("recorded_at", ["yesterday", "2026-03-04T10:00:00", None])
def test_position_needs_a_time_with_a_zone(shopper, recorded_at):
    response = shopper.put("/presence/position", build_position(0) | {"recordedAt": recorded_at})

    assert list(response.json["fields"]) == ["recordedAt"]


def test_concurrent_first_requests_to_go_online_all_succeed(create_client, clock):
    client = approve_earner(create_client(location_consent_at=clock.now), "shopper")

    responses = run_concurrently([partial(put_presence, client)] * 4)

    assert {response.status_code for response in responses} == {200}


def test_courier_keeps_their_code_across_going_offline(courier):
    code = courier.delete("/presence").json["courierCode"]

    assert len(code) == 6
    assert put_presence(courier, "courier").json["courierCode"] == code


@pytest.mark.parametrize(("seconds", "expected_online"), [(540, True), (599, True), (600, False)])
def test_presence_expires_after_ten_minutes_without_a_position(shopper, seconds, expected_online):
    advance_time(seconds=seconds)

    assert is_online(shopper) is expected_online


def test_unchanged_position_keeps_the_shopper_online(shopper):
    advance_time(minutes=9)
    send_position(shopper, 3000)
    advance_time(minutes=9)

    assert is_online(shopper)


def test_expiry_notifies_once(shopper):
    advance_time(minutes=10)
    advance_time(minutes=10)

    assert count_notifications(shopper, NotificationType.PRESENCE_EXPIRED) == 1


def test_expiry_is_reported_until_the_shopper_goes_online(shopper, clock):
    advance_time(minutes=10)

    assert shopper.get("/presence").json["expiredAt"] == clock.now.isoformat()
    assert put_presence(shopper).json["expiredAt"] is None


def test_position_does_not_bring_an_expired_shopper_online(shopper):
    advance_time(minutes=10)

    assert send_position(shopper, 1000) is False
    assert not is_online(shopper)


def test_late_position_does_not_overwrite_a_newer_one(shopper, clock):
    clock.advance(minutes=1)
    send_position(shopper, 1000)

    send_position(shopper, 2000, age_seconds=30)

    assert get_stored_position(shopper) == build_position(1000)


def test_newest_of_concurrent_positions_is_stored(shopper, clock):
    clock.advance(minutes=1)

    run_concurrently([partial(send_position, shopper, age * 100, age) for age in range(6)])

    assert get_stored_position(shopper) == build_position(0)


@pytest.fixture
def limited_shopper(shopper, clock):
    """A shopper whose position has changed six times this minute, last to 600 m."""
    clock.advance(minutes=1)
    for distance_meters in range(100, 700, 100):
        send_position(shopper, distance_meters)
    return shopper


def test_seventh_position_change_in_a_minute_is_refused(limited_shopper):
    assert get_error(put_position(limited_shopper, 700)) == (429, "rate_limited")
    assert get_stored_position(limited_shopper) == build_position(600)


def test_going_online_again_does_not_reset_the_position_limit(limited_shopper):
    limited_shopper.delete("/presence")

    assert get_error(put_presence(limited_shopper)) == (429, "rate_limited")


def test_unchanged_position_is_not_limited(limited_shopper):
    assert send_position(limited_shopper, 600) is True


def test_position_limit_resets_in_the_next_minute(limited_shopper, clock):
    clock.advance(minutes=1)

    assert send_position(limited_shopper, 700) is True


def test_position_from_the_future_does_not_block_later_ones(shopper, clock):
    send_position(shopper, 1000, age_seconds=-86_400)
    clock.advance(seconds=30)

    send_position(shopper, 2000)

    assert get_stored_position(shopper) == build_position(2000)


def test_position_older_than_the_timeout_does_not_keep_the_shopper_online(shopper):
    advance_time(minutes=9)
    send_position(shopper, 1000, age_seconds=600)
    advance_time(minutes=1)

    assert not is_online(shopper)


def test_position_is_erased_after_going_offline(shopper):
    shopper.delete("/presence")
    advance_time(seconds=30)

    assert send_position(shopper, 1000) is False
    assert get_stored_position(shopper) is None


def test_going_offline_keeps_the_job_and_its_position(customer, shopper):
    order_id = create_accepted_request(customer, shopper)

    shopper.delete("/presence")
    advance_time(seconds=30)

    assert get_order(shopper, order_id)["status"] == "accepted"
    assert get_stored_position(shopper) == build_position(3000)


def test_sign_out_sets_the_shopper_offline_and_erases_the_position(shopper):
    shopper.post("/auth/sign-out")

    presence = get_row(ShopperPresence, user_id=shopper.user_id)
    assert (presence.online, presence.point) == (False, None)


def test_withdrawing_consent_sets_the_shopper_offline(shopper):
    assert shopper.delete("/me/location-consent").json["locationConsentAt"] is None
    assert not is_online(shopper)


def test_withdrawing_consent_ends_sharing_during_a_job(customer, shopper):
    order_id = create_accepted_request(customer, shopper)

    shopper.delete("/me/location-consent")

    assert get_error(put_position(shopper, 1000)) == (403, "location_consent_required")
    assert get_order(customer, order_id)["position"] is None


def test_new_consent_resumes_sharing_during_a_job(customer, shopper):
    create_accepted_request(customer, shopper)
    shopper.delete("/me/location-consent")

    shopper.put("/me/location-consent")

    assert send_position(shopper, 1000) is True
    assert get_stored_position(shopper) == build_position(1000)
