from datetime import datetime, timedelta

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.database import get_row, list_rows
from tests.support.verification import (
    get_verification,
    post_application,
    submit_application,
    take_assessment,
    upload_identity,
)
from tumako.core.local_time import get_day_start, get_local_date
from tumako.verification.models import ShopperApplication


def test_a_new_user_has_no_application_and_must_prove_their_identity(customer):
    verification = get_verification(customer)

    assert [verification[purpose] for purpose in ("shopper", "courier", "badge")] == [None] * 3
    assert verification["isIdentityRequired"]


@pytest.mark.parametrize("purpose", ["shopper", "courier", "badge"])
def test_a_complete_application_waits_for_review(customer, purpose):
    submit_application(customer, purpose)

    application = get_verification(customer)[purpose]
    assert (application["status"], application["canApply"]) == ("submitted", False)
    assert not customer.get("/me").json["verified"]


@pytest.mark.parametrize(
    ("typed_number", "expected_number"),
    [
        ("123456/11/1", "123456/11/1"),
        ("123456111", "123456/11/1"),
        ("123456-11-1", "123456/11/1"),
        (" 012345 / 61 / 1 ", "012345/61/1"),
        ("\u202a123456\u00a011\u00a02\u202c", "123456/11/2"),
    ],
)
def test_a_typed_nrc_number_is_normalized(customer, typed_number, expected_number):
    submit_application(customer, nrcNumber=typed_number)

    assert get_row(ShopperApplication).nrc_number == expected_number


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("nrcNumber", "12345/11/1"),
        ("nrcNumber", "12345/611/1"),
        ("nrcNumber", "1234561111"),
        ("nrcNumber", "000000/11/1"),
        ("nrcNumber", ""),
        ("dob", "2999-01-01"),
        ("dob", "1900-01-01"),
        ("dob", "2001-02-29"),
    ],
)
def test_an_invalid_identity_names_its_field(customer, field, value):
    response = post_application(customer, "badge", upload_identity(customer, **{field: value}))

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json["fields"]) == [f"identity.{field}"]


@pytest.mark.parametrize(
    ("dob", "now", "expected_result"),
    [
        ("2012-06-15", "2030-06-14T23:59+02:00", (422, "under_age")),
        ("2012-06-15", "2030-06-15T00:30+02:00", (201, None)),
        ("2012-02-29", "2030-02-28T23:59+02:00", (422, "under_age")),
        ("2012-02-29", "2030-03-01T00:00+02:00", (201, None)),
        ("2014-02-28", "2032-02-29T12:00+02:00", (201, None)),
        ("2014-03-01", "2032-02-29T12:00+02:00", (422, "under_age")),
    ],
)
@pytest.mark.parametrize("purpose", ["shopper", "courier"])
def test_an_earner_must_be_18_in_lusaka(create_client, clock, purpose, dob, now, expected_result):
    clock.now = datetime.fromisoformat(now)
    applicant = create_client()
    take_assessment(applicant)

    response = post_application(applicant, purpose, upload_identity(applicant, dob=dob))

    assert get_error(response) == expected_result


def test_a_minor_with_the_badge_cannot_apply_to_work(customer, console):
    dob = get_local_date() - timedelta(days=17 * 365)
    console.post(f"/applications/{submit_application(customer, 'badge', dob=str(dob))}/approve")

    assert get_verification(customer)["isUnderAge"]
    assert get_error(post_application(customer, "courier")) == (422, "under_age")


def test_a_shopper_must_pass_the_assessment(customer):
    take_assessment(customer, correct_count=7)

    response = post_application(customer, "shopper", upload_identity(customer))

    assert get_error(response) == (409, "assessment_not_passed")
    assert get_row(ShopperApplication).nrc_number is None


def test_a_shopper_must_confirm_an_android_phone(customer):
    take_assessment(customer)
    body = {"purpose": "shopper", "identity": upload_identity(customer)}

    response = customer.post("/verification/applications", body)

    assert get_error(response) == (422, "android_phone_required")


def test_a_first_application_needs_an_identity(customer):
    assert get_error(post_application(customer, "courier")) == (422, "identity_required")


def test_another_users_photo_is_refused(customer, stranger):
    identity = upload_identity(customer, selfieId=stranger.upload_image("selfie"))

    response = post_application(customer, "courier", identity)

    assert get_error(response) == (422, "invalid_media")
    assert list(response.json["fields"]) == ["selfieId"]


def test_one_photo_cannot_be_both_sides_of_the_card(customer):
    identity = upload_identity(customer)

    response = post_application(customer, "badge", identity | {"nrcBackId": identity["nrcFrontId"]})

    assert list(response.json["fields"]) == ["identity.nrcBackId"]


def test_a_replayed_submission_returns_the_same_application(customer):
    identity = upload_identity(customer)
    first = post_application(customer, "courier", identity, idempotency_key="submit")

    replay = post_application(customer, "courier", identity, idempotency_key="submit")

    assert (replay.status_code, replay.json) == (201, first.json)


def test_concurrent_submissions_create_one_application(customer):
    identity = upload_identity(customer)

    responses = run_concurrently([lambda: post_application(customer, "courier", identity)] * 2)

    assert sorted(map(get_error, responses)) == [(201, None), (409, "already_applied")]
    assert len(list_rows(ShopperApplication)) == 1


def test_an_identity_in_review_serves_a_second_application(customer):
    submit_application(customer, "badge")

    assert not get_verification(customer)["isIdentityRequired"]
    assert post_application(customer, "courier").status_code == 201


def test_a_verified_identity_cannot_be_replaced(customer, console):
    badge_id = submit_application(customer, "badge", nrcNumber="111111/11/1")
    console.post(f"/applications/{badge_id}/approve")

    courier_id = submit_application(customer, "courier", nrcNumber="222222/11/1")

    assert get_row(ShopperApplication, id=courier_id).nrc_number == "111111/11/1"


def test_a_rejected_applicant_may_reapply_on_day_30_and_not_on_day_29(customer, console, clock):
    console.post(f"/applications/{submit_application(customer)}/reject", note="Blurred photo.")
    day_30_start = get_day_start(get_local_date() + timedelta(days=30))

    clock.now = day_30_start - timedelta(seconds=1)
    identity = upload_identity(customer)
    application = get_verification(customer)["courier"]
    assert datetime.fromisoformat(application["reapplyAt"]) == day_30_start
    assert not application["canApply"]
    assert get_error(post_application(customer, "courier", identity)) == (409, "reapply_too_early")

    clock.now = day_30_start
    assert get_verification(customer)["courier"]["canApply"]
    assert post_application(customer, "courier", identity).json["courier"]["status"] == "submitted"


def test_a_rejection_discards_the_identity_and_the_assessment(customer, console):
    console.post(f"/applications/{submit_application(customer, 'shopper')}/reject", note="No.")

    verification = get_verification(customer)

    assert verification["isIdentityRequired"]
    assert verification["assessment"]["passedScore"] is None


def test_a_user_who_requested_deletion_cannot_apply(create_client, clock):
    applicant = create_client(deletion_requested_at=clock.now)

    response = post_application(applicant, "courier")

    assert get_error(response) == (403, "deletion_requested")
