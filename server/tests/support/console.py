"""Uses the admin console as a browser does, with its cookie and CSRF token."""

import re

ADMIN_EMAIL = "misozi@tumako.example"
ADMIN_PASSWORD = "a long test password"


class ConsoleClient:
    def __init__(self, app):
        self.app = app
        self.http = app.test_client()
        self.csrf_token = None

    def send(self, method, path, **options):
        """`path` is relative to /admin."""
        with self.app.app_context():
            return self.http.open(f"/admin{path}", method=method, **options)

    def get(self, path, **query):
        return self.send("GET", path, query_string=query or None)

    def get_text(self, path, **query):
        response = self.get(path, **query)
        assert response.status_code == 200, response.status
        return response.text

    def post(self, path, **form):
        return self.send("POST", path, data={"csrf_token": self.csrf_token} | form)

    def fetch_csrf_token(self):
        page = self.get_text("/sign-in")
        self.csrf_token = re.search(r'name="csrf_token" value="(.+?)"', page)[1]

    def sign_in(self, email=ADMIN_EMAIL, password=ADMIN_PASSWORD, path="/sign-in"):
        self.fetch_csrf_token()
        response = self.post(path, email=email, password=password)
        self.fetch_csrf_token()
        return response

    def is_signed_in(self):
        return self.get("/").status_code == 200
