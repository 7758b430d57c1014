import phonenumbers

INVALID_PHONE_MESSAGE = "Must be a Zambian mobile number: +260 followed by 9 digits."


def normalize_phone(text: str) -> str:
    """Return `text` as E.164, or raise ValueError unless it is a Zambian mobile number."""
    # `parse` would convert letters to keypad digits, or read them as an extension.
    if any(character.isalpha() for character in text):
        raise ValueError(INVALID_PHONE_MESSAGE)
    try:
        number = phonenumbers.parse(text, "ZM")
    except phonenumbers.NumberParseException as error:
        raise ValueError(INVALID_PHONE_MESSAGE) from error
    is_mobile = phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.MOBILE
    if not (is_mobile and phonenumbers.is_valid_number_for_region(number, "ZM")):
        raise ValueError(INVALID_PHONE_MESSAGE)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
