from threading import Thread
from uuid import uuid4

import pytest
from flask_mail import Mail

from tests.fakes.smtp import FakeSmtpServer
from tests.support.clock import advance_time
from tests.support.console import ADMIN_EMAIL
from tests.support.database import get_row
from tumako.admin.models import AuditEntry
from tumako.core.database import commit_transaction
from tumako.core.tasks import run_periodic_tasks
from tumako.notifications.alerts import alert_admin
from tumako.notifications.models import AdminAlert, AlertKind

MESSAGE = "Order 4F7K2 has not changed for 3 hours"


@pytest.fixture
def smtp_server(app, console, monkeypatch):
    with FakeSmtpServer() as server:
        host, port = server.server_address
        monkeypatch.setitem(app.config, "MAIL_SERVER", host)
        mail = Mail().init_mail(app.config | {"MAIL_PORT": port, "MAIL_USE_TLS": False})
        monkeypatch.setitem(app.extensions, "mail", mail)
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def raise_alert():
    subject_id = uuid4()
    alert_admin(AlertKind.ORDER_OVERDUE, subject_id, MESSAGE)
    commit_transaction()
    return get_row(AdminAlert, subject_id=subject_id)


def test_resolving_an_alert_moves_it_to_the_resolved_tab(console):
    alert = raise_alert()

    console.post(f"/alerts/{alert.id}/resolve")

    assert MESSAGE not in console.get_text("/alerts")
    assert MESSAGE in console.get_text("/alerts", tab="resolved", q="overdue 4f7k2")
    assert get_row(AuditEntry, subject_id=alert.subject_id).action == "resolved_alert"


def test_an_alert_is_emailed_once_with_its_link(smtp_server, settings):
    alert = raise_alert()

    run_periodic_tasks()
    advance_time(hours=1)

    (email,) = smtp_server.messages
    assert (email["To"], email["Subject"]) == (ADMIN_EMAIL, "Tumako: Order overdue")
    assert MESSAGE in email.get_content()
    assert f"{settings.public_url}/admin/records/{alert.subject_id}" in email.get_content()


def test_simultaneous_alerts_share_one_email(smtp_server):
    raise_alert()
    raise_alert()

    run_periodic_tasks()

    assert [email["Subject"] for email in smtp_server.messages] == ["Tumako: 2 new alerts"]


def test_a_failed_email_is_retried_after_five_minutes(smtp_server):
    raise_alert()
    smtp_server.is_available = False
    run_periodic_tasks()
    smtp_server.is_available = True

    advance_time(minutes=4)
    assert smtp_server.messages == []

    advance_time(minutes=1)
    assert len(smtp_server.messages) == 1


def test_no_email_is_sent_in_plain_text_when_tls_is_required(app, smtp_server):
    app.extensions["mail"].use_tls = True
    raise_alert()

    run_periodic_tasks()

    assert smtp_server.messages == []
    assert get_row(AdminAlert).email_due_at is not None


def test_a_resolved_alert_is_not_emailed(smtp_server, console):
    console.post(f"/alerts/{raise_alert().id}/resolve")

    run_periodic_tasks()

    assert smtp_server.messages == []


def test_the_alert_list_says_when_email_is_not_configured(console):
    assert "Alerts are not being emailed" in console.get_text("/alerts")
