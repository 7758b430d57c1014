from tumako.admin.formatting import format_phone


def test_phone_is_grouped_as_in_the_app():
    assert format_phone("+260971234567") == "+260 97 123 4567"
