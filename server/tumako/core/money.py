import re

# A separator must precede exactly three digits, so that "12,50" is never read as 1,250.
KWACHA_PATTERN = re.compile(
    r"(?:K|ZMW)?\s*(\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d{1,2}))?", re.IGNORECASE
)


def parse_kwacha(text: str) -> int:
    """Return the ngwee in a typed amount such as "K1,250.50"."""
    match = KWACHA_PATTERN.fullmatch(text.strip())
    if match is None:
        raise ValueError(f"text {text!r} is not an amount of kwacha")
    kwacha, ngwee = match.groups(default="")
    return int(re.sub(r"\D", "", kwacha)) * 100 + int(ngwee.ljust(2, "0"))


def format_kwacha(amount_ngwee: int) -> str:
    """Return K1,284.50, or K50 for a whole amount."""
    kwacha, ngwee = divmod(abs(amount_ngwee), 100)
    sign = "\N{MINUS SIGN}" if amount_ngwee < 0 else ""
    return f"{sign}K{kwacha:,}.{ngwee:02}".removesuffix(".00")
