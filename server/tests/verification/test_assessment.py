from datetime import timedelta

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.verification import (
    CORRECT_OPTIONS,
    get_verification,
    post_answers,
    start_assessment,
    take_assessment,
)
from tumako.core.local_time import get_day_start, get_local_date
from tumako.verification.assessment import QUESTION_BANK, draw_questions
from tumako.verification.models import AssessmentTopic


def test_the_bank_has_at_least_twenty_distinct_questions():
    assert len(CORRECT_OPTIONS) == len(QUESTION_BANK) >= 20


def test_an_attempt_has_ten_distinct_questions_that_cover_every_topic(customer):
    questions = start_assessment(customer)["questions"]

    assert len({question["text"] for question in questions}) == len(questions) == 10
    assert {question["topic"] for question in questions} == set(AssessmentTopic)


def test_questions_reach_the_app_without_their_answers(customer):
    attempt = start_assessment(customer)

    assert set(attempt) == {"id", "questions"}
    assert all(set(question) == {"topic", "text", "options"} for question in attempt["questions"])


def test_the_correct_option_appears_at_every_index():
    questions = [question for _ in range(10) for question in draw_questions()]

    assert {question["correct_index"] for question in questions} == {0, 1, 2}


@pytest.mark.parametrize(("correct_count", "expected_passed_score"), [(7, None), (8, 8), (10, 10)])
def test_eight_correct_answers_pass(customer, correct_count, expected_passed_score):
    result = take_assessment(customer, correct_count)

    assert result["score"] == correct_count
    assert result["isPassed"] is (expected_passed_score is not None)
    assert get_verification(customer)["assessment"]["passedScore"] == expected_passed_score


def test_the_result_names_the_topic_of_a_missed_question(customer):
    attempt = start_assessment(customer)

    result = post_answers(customer, attempt, correct_count=9).json

    assert result["missedTopics"] == [attempt["questions"][9]["topic"]]


def test_concurrent_starts_share_one_attempt(customer):
    first, second = run_concurrently([lambda: start_assessment(customer)] * 2)

    assert first == second


def test_an_attempt_is_marked_only_once(customer):
    attempt = start_assessment(customer)
    first_result = post_answers(customer, attempt, correct_count=3).json

    assert post_answers(customer, attempt, correct_count=10).json == first_result


def test_three_attempts_are_allowed_until_midnight_in_lusaka(customer, clock):
    for _ in range(3):
        take_assessment(customer, correct_count=0)

    clock.now = get_day_start(get_local_date()) + timedelta(hours=23, minutes=59)
    response = customer.post("/verification/assessments")
    assert get_error(response) == (409, "assessment_attempts_exhausted")

    clock.advance(minutes=1)
    assert get_verification(customer)["assessment"]["remainingAttemptCount"] == 3
    assert take_assessment(customer)["isPassed"]


def test_a_passed_assessment_is_not_taken_again(customer):
    take_assessment(customer)

    response = customer.post("/verification/assessments")

    assert get_error(response) == (409, "assessment_already_passed")


def test_another_user_cannot_answer_an_attempt(customer, stranger):
    response = post_answers(stranger, start_assessment(customer))

    assert get_error(response) == (404, "assessment_not_found")


@pytest.mark.parametrize("option_indexes", [[], [0] * 9, [0] * 11, [3] * 10, [-1] * 10, ["0"] * 10])
def test_malformed_answers_do_not_use_an_attempt(customer, option_indexes):
    path = f"/verification/assessments/{start_assessment(customer)['id']}/answers"

    response = customer.put(path, {"optionIndexes": option_indexes})

    assert get_error(response) == (422, "invalid_input")
    assert get_verification(customer)["assessment"]["remainingAttemptCount"] == 3
