"""Errors that services raise. `error_handlers` turns them into responses."""

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    """`code` is stable, and the app words it for the user with the values in `details`."""

    status_code = 400

    def __init__(self, code: str, message: str, *, field: str | None = None, **details: object):
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.details = details

    def to_json(self) -> dict[str, object]:
        body: dict[str, object] = {"code": self.code, "message": self.message}
        if self.field:
            body["fields"] = {to_camel(self.field): [self.message]}
        if self.details:
            body["details"] = {to_camel(name): value for name, value in self.details.items()}
        return body


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """Also raised for a resource that the caller may not know about."""

    status_code = 404

    def __init__(self, resource_name: str, resource_id: object):
        super().__init__(f"{resource_name}_not_found", f"No {resource_name} has id {resource_id}")


class ConflictError(ApiError):
    """The request is valid, but the current state does not allow it."""

    status_code = 409


class RecordedConflictError(ConflictError):
    """A refusal whose transaction commits, such as a wrong code that counts as an attempt."""


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
