from pydantic import ValidationError

LISTED_ERROR_COUNT = 5


class InvalidInputError(Exception):
    """A file or record that cannot be imported. The message names the cause for the operator."""


def describe_validation_error(error: ValidationError) -> str:
    """Name each invalid field by its path in the input, such as `parts[3].number`."""
    messages = []
    for detail in error.errors()[:LISTED_ERROR_COUNT]:
        path = "".join(f"[{key}]" if isinstance(key, int) else f".{key}" for key in detail["loc"])
        message = detail["msg"].removeprefix("Value error, ")
        messages.append(f"{path.lstrip('.')}: {message}" if path else message)
    if error.error_count() > LISTED_ERROR_COUNT:
        messages.append(f"and {error.error_count() - LISTED_ERROR_COUNT} more errors")
    return "; ".join(messages)
