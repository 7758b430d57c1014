import re


def record_sms(gateways, monkeypatch):
    """Return the list to which the text of each later SMS is appended."""
    texts = []
    monkeypatch.setattr(gateways.sms, "send", lambda _phone, text: texts.append(text))
    return texts


def extract_code(sms_text):
    return re.search(r"\d{6}", sms_text)[0]
