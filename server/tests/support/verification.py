"""Drives applications through the API."""

from tests.support.client import expect_success
from tumako.verification.assessment import QUESTION_BANK

NRC_NUMBER = "284715/11/1"
DOB = "1998-04-12"
CORRECT_OPTIONS = {question["text"]: question["correct_option"] for question in QUESTION_BANK}


def get_verification(client):
    return expect_success(client.get("/verification"))


def start_assessment(client):
    return expect_success(client.post("/verification/assessments"))


def post_answers(client, attempt, correct_count=10):
    option_indexes = []
    for question_index, question in enumerate(attempt["questions"]):
        correct_index = question["options"].index(CORRECT_OPTIONS[question["text"]])
        incorrect_index = (correct_index + 1) % len(question["options"])
        option_indexes.append(correct_index if question_index < correct_count else incorrect_index)
    path = f"/verification/assessments/{attempt['id']}/answers"
    return client.put(path, {"optionIndexes": option_indexes})


def take_assessment(client, correct_count=10):
    return expect_success(post_answers(client, start_assessment(client), correct_count))


def upload_identity(client, **overrides):
    return {
        "dob": DOB,
        "nrcNumber": NRC_NUMBER,
        "nrcFrontId": client.upload_image("nrc_photo"),
        "nrcBackId": client.upload_image("nrc_photo"),
        "selfieId": client.upload_image("selfie"),
    } | overrides


def post_application(client, purpose, identity=None, **options):
    body = {"purpose": purpose, "hasAndroidPhone": True}
    if identity:
        body["identity"] = identity
    return client.post("/verification/applications", body, **options)


def submit_application(client, purpose="courier", **identity_overrides):
    """Submit a complete application and return its id."""
    if purpose == "shopper":
        take_assessment(client)
    identity = upload_identity(client, **identity_overrides)
    return expect_success(post_application(client, purpose, identity))[purpose]["id"]
