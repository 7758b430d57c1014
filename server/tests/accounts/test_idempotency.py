from tests.support.client import encode_image, get_error, run_concurrently


def upload_receipt(client, content=None):
    return client.post_media("receipt", content or encode_image(), idempotency_key="key-1")


def test_concurrent_repeats_return_one_resource(customer):
    responses = run_concurrently([lambda: upload_receipt(customer)] * 5)

    assert len({response.json["id"] for response in responses}) == 1


def test_key_reused_with_another_body_is_a_conflict(customer):
    upload_receipt(customer)

    response = upload_receipt(customer, encode_image((10, 10)))

    assert get_error(response) == (409, "idempotency_key_reused")


def test_keys_are_scoped_to_the_caller(customer, stranger):
    assert upload_receipt(customer).json["id"] != upload_receipt(stranger).json["id"]


def test_refused_request_does_not_consume_its_key(customer):
    upload_receipt(customer, b"not an image")

    assert upload_receipt(customer).status_code == 201
