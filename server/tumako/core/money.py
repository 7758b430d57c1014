def format_kwacha(amount_ngwee: int) -> str:
    """Return K1,284.50, or K50 for a whole amount."""
    kwacha, ngwee = divmod(abs(amount_ngwee), 100)
    sign = "\N{MINUS SIGN}" if amount_ngwee < 0 else ""
    return f"{sign}K{kwacha:,}.{ngwee:02}".removesuffix(".00")
