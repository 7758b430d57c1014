"""The normal form in which names are indexed and queries are matched."""

import re
import unicodedata

APOSTROPHE_PATTERN = re.compile("['`\u2018\u2019\u02bc]")
TOKEN_PATTERN = re.compile(r"\d+|[^\W\d_]+")


def fold_text(text: str) -> str:
    """Return `text` as lower-case, unaccented words and numbers, joined by single spaces.

    For example, "Ng'ombe Café, 25KG" becomes "ngombe cafe 25 kg".
    """
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE_PATTERN.sub("", text)).casefold()
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    return " ".join(TOKEN_PATTERN.findall(unaccented))
