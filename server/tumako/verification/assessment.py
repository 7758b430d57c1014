"""The shopper assessment. Correct answers never leave the server."""

import json
from pathlib import Path
from random import SystemRandom
from typing import TypedDict
from uuid import UUID

from sqlalchemy import func, select

from tumako.accounts.services import ensure_can_trade, lock_user
from tumako.core.context import get_now, get_settings
from tumako.core.database import db
from tumako.core.errors import ConflictError, InvalidInputError, NotFoundError
from tumako.core.local_time import get_day_start, get_local_date
from tumako.core.queries import insert_row
from tumako.verification.eligibility import get_or_create_draft, load_history
from tumako.verification.models import (
    ApplicationPurpose,
    AssessmentAttempt,
    AssessmentTopic,
    DrawnQuestion,
    ShopperApplication,
)


class BankQuestion(TypedDict):
    topic: str
    text: str
    correct_option: str
    incorrect_options: list[str]


QUESTION_BANK: list[BankQuestion] = json.loads(
    Path(__file__).with_name("questions.json").read_bytes()
)

system_random = SystemRandom()


def shuffle_options(question: BankQuestion) -> DrawnQuestion:
    options = [question["correct_option"], *question["incorrect_options"]]
    system_random.shuffle(options)
    return {
        "topic": question["topic"],
        "text": question["text"],
        "options": options,
        "correct_index": options.index(question["correct_option"]),
    }


def draw_questions() -> list[DrawnQuestion]:
    """Draw one question on every topic, and the remainder from the whole bank."""
    shuffled_bank = system_random.sample(QUESTION_BANK, len(QUESTION_BANK))
    questions = list({question["topic"]: question for question in shuffled_bank}.values())
    questions += [question for question in shuffled_bank if question not in questions]
    question_count = get_settings().assessment_question_count
    return [shuffle_options(question) for question in questions[:question_count]]


def count_remaining_attempts(user_id: UUID) -> int:
    """An attempt counts towards the Lusaka day on which it is marked."""
    finished_count = db.session.execute(
        select(func.count())
        .join_from(AssessmentAttempt, ShopperApplication)
        .where(
            ShopperApplication.user_id == user_id,
            AssessmentAttempt.finished_at >= get_day_start(get_local_date()),
        )
    ).scalar_one()
    return max(0, get_settings().assessment_attempts_per_day - finished_count)


def start_attempt(user_id: UUID) -> AssessmentAttempt:
    """Return the open attempt if there is one, so that restarting never draws new questions."""
    ensure_can_trade(lock_user(user_id))
    application = get_or_create_draft(load_history(user_id), ApplicationPurpose.SHOPPER)
    if application.quiz_score is not None:
        raise ConflictError(
            "assessment_already_passed", f"Application {application.id} has a passed assessment"
        )
    if count_remaining_attempts(user_id) == 0:
        attempts_per_day = get_settings().assessment_attempts_per_day
        raise ConflictError(
            "assessment_attempts_exhausted",
            f"The limit of {attempts_per_day} assessment attempts per day is reached",
            attempts_per_day=attempts_per_day,
        )
    open_attempt = db.session.scalar(
        select(AssessmentAttempt).filter_by(application_id=application.id, finished_at=None)
    )
    return open_attempt or insert_row(
        AssessmentAttempt(application_id=application.id, questions=draw_questions())
    )


def mark_attempt(user_id: UUID, attempt_id: UUID, option_indexes: list[int]) -> AssessmentAttempt:
    """Mark an attempt once. A repeated call returns the first result, whatever its answers."""
    lock_user(user_id)
    attempt = db.session.get(AssessmentAttempt, attempt_id)
    if attempt is None or attempt.application.user_id != user_id:
        raise NotFoundError("assessment", attempt_id)
    if attempt.finished_at:
        return attempt

    validate_answers(attempt.questions, option_indexes)
    missed_topics = [
        question["topic"]
        for question, option_index in zip(attempt.questions, option_indexes, strict=True)
        if option_index != question["correct_index"]
    ]
    attempt.score = len(attempt.questions) - len(missed_topics)
    attempt.is_passed = attempt.score >= get_settings().assessment_pass_score
    attempt.missed_topics = [topic for topic in AssessmentTopic if topic in missed_topics]
    attempt.finished_at = get_now()
    if attempt.is_passed:
        attempt.application.quiz_score = attempt.score
    return attempt


def validate_answers(questions: list[DrawnQuestion], option_indexes: list[int]) -> None:
    if len(option_indexes) != len(questions) or not all(
        0 <= option_index < len(question["options"])
        for question, option_index in zip(questions, option_indexes, strict=True)
    ):
        raise InvalidInputError(
            "invalid_input",
            f"Must hold the index of one option for each of the {len(questions)} questions.",
            field="option_indexes",
        )
