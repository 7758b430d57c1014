"""Loopback HTTP servers that answer as the providers' documents describe, quirks included."""

from base64 import b64decode, b64encode
from threading import Event, Thread
from uuid import UUID, uuid4

from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from flask import Flask, request
from werkzeug.serving import make_server

from tests.fakes.faulty_provider import Fault
from tumako.gateways.airtel import AirtelMoneyProvider
from tumako.gateways.mtn import MtnMomoProvider
from tumako.gateways.settings import AirtelSettings, MtnSettings

MTN_CALLBACK_URL = "https://tumako.example/callbacks/mtn"
MTN_CREDENTIALS = {
    f"{product}_{name}": f"{product}-{name}"
    for product in ("collection", "disbursement")
    for name in ("api_user", "api_key", "subscription_key")
}
AIRTEL_PIN_KEY = rsa.generate_private_key(public_exponent=65537, key_size=1024)
AIRTEL_CREDENTIALS = {
    "client_id": "client-id",
    "client_secret": "client-secret",
    "disbursement_pin": "0427",
    "pin_public_key": b64encode(
        AIRTEL_PIN_KEY.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
    ).decode(),
}


def build_production_variables(settings, servers):
    """Return the environment of a production process whose gateways call `servers`."""
    variables = {
        "database_url": settings.database_url,
        "redis_url": settings.redis_url,
        "secret_key": settings.secret_key.get_secret_value(),
        "encryption_keys": settings.encryption_keys.get_secret_value(),
        "public_url": "https://tumako.example",
        "media_directory": str(settings.media_directory),
        "support_phone": settings.support_phone,
        "support_email": settings.support_email,
        "kannel_username": "tumako",
        "kannel_password": "kannel-password",
        "kannel_sender": "Tumako",
        **{f"mtn_{name}": value for name, value in MTN_CREDENTIALS.items()},
        **{f"airtel_{name}": value for name, value in AIRTEL_CREDENTIALS.items()},
        **{f"{name}_base_url": server.url for name, server in servers.items()},
    }
    return {name.upper(): value for name, value in variables.items()}


class FakeHttpServer:
    def __init__(self):
        app = Flask(__name__)
        app.before_request(self.handle_request)
        self._server = make_server("127.0.0.1", 0, app, threaded=True)
        self.stop_event = Event()
        self.url = f"http://127.0.0.1:{self._server.port}"

    def __enter__(self):
        Thread(target=self._server.serve_forever, args=[0.01]).start()
        return self

    def __exit__(self, *_exception):
        self.stop_event.set()
        self._server.shutdown()


class FakeKannelServer(FakeHttpServer):
    def __init__(self):
        super().__init__()
        self.messages = []
        self.response = "0: Accepted for delivery", 202

    def handle_request(self):
        credentials = request.args["username"], request.args["password"]
        if request.path != "/cgi-bin/sendsms" or credentials != ("tumako", "kannel-password"):
            return "Authorization failed for sendsms", 403
        if self.response is None:
            self.stop_event.wait()
        self.messages.append(request.args)
        return self.response or ""


class FakeProviderServer(FakeHttpServer):
    def __init__(self) -> None:
        super().__init__()
        self.valid_tokens = set()
        self.token_count = 0
        # Request bodies, and then final status bodies, by reference.
        self.transfers = {}
        self.results = {}
        self.fault = None
        # Replaces the response to every request but those for a token.
        self.forced_response = None

    def issue_token(self, scope):
        self.token_count += 1
        token = uuid4().hex
        self.valid_tokens.add((scope, token))
        return token

    def handle_api_request(self, scope: str) -> object:
        if (scope, request.authorization.token) not in self.valid_tokens:
            return {"error": "invalid_token"}, 401
        if self.forced_response:
            return self.forced_response
        if request.method == "GET":
            return self.get_status(UUID(request.path.rpartition("/")[2]))
        fault = self.fault
        response = None if fault == Fault.TIMEOUT_BEFORE_RECORDING else self.record_transfer()
        if fault:
            self.stop_event.wait()
        return response or ("", 504)


class FakeMtnServer(FakeProviderServer):
    def create_adapter(self, clock, **overrides):
        settings = MtnSettings(base_url=self.url, **MTN_CREDENTIALS | overrides)
        return MtnMomoProvider(settings, MTN_CALLBACK_URL, clock)

    def approve_transfer(self, reference):
        # MTN's own example gives this id as a number.
        self.results[reference] = {"status": "SUCCESSFUL", "financialTransactionId": 23503452}

    def handle_request(self):
        product = request.path.split("/")[1]
        if request.headers["Ocp-Apim-Subscription-Key"] != f"{product}-subscription_key":
            return {"statusCode": 401}, 401
        if request.path == f"/{product}/token/":
            credentials = request.authorization.username, request.authorization.password
            if credentials != (f"{product}-api_user", f"{product}-api_key"):
                return "", 500
            return {"access_token": self.issue_token(product), "expires_in": 3600}
        if request.headers["X-Target-Environment"] != "mtnzambia":
            return {"code": "NOT_ALLOWED_TARGET_ENVIRONMENT"}, 500
        if request.path.startswith(
            ("/collection/v1_0/requesttopay", "/disbursement/v1_0/transfer")
        ):
            return self.handle_api_request(product)
        return {"statusCode": 404}, 404

    def record_transfer(self):
        body = request.json
        reference = UUID(request.headers["X-Reference-Id"])
        if not (body["payerMessage"].isalnum() and body["payeeNote"].isalnum()):
            return "", 400
        if body["currency"] != "ZMW":
            return {"code": "INVALID_CURRENCY"}, 500
        if request.headers["X-Callback-Url"] != MTN_CALLBACK_URL:
            return {"code": "INVALID_CALLBACK_URL_HOST"}, 500
        if reference in self.transfers:
            return {"code": "RESOURCE_ALREADY_EXIST"}, 409
        self.transfers[reference] = body
        return "", 202

    def get_status(self, reference):
        if reference not in self.transfers:
            return {"code": "RESOURCE_NOT_FOUND"}, 404
        return self.transfers[reference] | self.results.get(reference, {"status": "PENDING"})


def build_airtel_body(response_code, transaction_status=None, **status_fields):
    body = {"status": {"code": "200", "success": False, "response_code": response_code}}
    body["status"] |= status_fields
    if transaction_status:
        transaction = {"status": transaction_status, "airtel_money_id": "23503452"}
        body["data"] = {"transaction": transaction}
    return body


class FakeAirtelServer(FakeProviderServer):
    def create_adapter(self, clock, **overrides):
        settings = AirtelSettings(base_url=self.url, **AIRTEL_CREDENTIALS | overrides)
        return AirtelMoneyProvider(settings, clock)

    def approve_transfer(self, reference):
        # As in Airtel's example: TS with the code for "pending", and `success` false.
        self.results[reference] = build_airtel_body("DP00800001006", "TS")

    def handle_request(self):
        if request.path == "/auth/oauth2/token":
            if request.json["client_secret"] != AIRTEL_CREDENTIALS["client_secret"]:
                return {"error": "invalid_client"}, 400
            return {"access_token": self.issue_token("all"), "expires_in": "180"}
        if (request.headers["X-Country"], request.headers["X-Currency"]) != ("ZM", "ZMW"):
            return build_airtel_body("ROUTER006"), 400
        paths = ("/merchant/v1/payments/", "/standard/v1/payments/", "/standard/v3/disbursements")
        return self.handle_api_request("all") if request.path.startswith(paths) else ("", 404)

    def record_transfer(self):
        body = request.json
        is_payout = "disbursements" in request.path
        reference = UUID(body["transaction"]["id"])
        if is_payout:
            pin = AIRTEL_PIN_KEY.decrypt(b64decode(body["pin"]), padding.PKCS1v15())
            if pin != AIRTEL_CREDENTIALS["disbursement_pin"].encode():
                return build_airtel_body("ROUTER116")
        if reference in self.transfers:
            return build_airtel_body("DP00900001017" if is_payout else "", result_code="ESB000041")
        self.transfers[reference] = body
        if is_payout:
            return build_airtel_body("DP00900001006", "TIP")
        return build_airtel_body("DP00800001006", "SUCCESS", success=True, message="SUCCESS")

    def get_status(self, reference):
        if reference in self.transfers:
            return self.results.get(reference, build_airtel_body("DP00800001006", "TIP"))
        if "disbursements" in request.path:
            return build_airtel_body("DP00900001015")
        return build_airtel_body("DP00800001005", code="400", message="TransactionNot Found"), 400
