"""Settings. Each is read from the environment variable of the same name in upper case."""

import re
from datetime import timedelta
from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class ProductRules(BaseSettings):
    """The marketplace's amounts, durations and limits."""

    sign_in_code_lifetime: timedelta = timedelta(minutes=10)
    sign_in_code_interval_seconds: int = 30
    sign_in_codes_per_hour: int = 5
    sign_in_max_attempts: int = 5
    sign_in_lockout: timedelta = timedelta(minutes=15)
    # A mobile network puts many users behind one address.
    sign_in_requests_per_ip_per_minute: int = 300
    session_lifetime: timedelta = timedelta(days=30)

    admin_session_lifetime: timedelta = timedelta(hours=12)
    # Failed console sign-ins, in Flask-Limiter's notation.
    admin_sign_in_limit_per_email: str = "5 per 15 minutes"
    admin_sign_in_limit_per_ip: str = "20 per 15 minutes"

    earner_min_age: int = 18
    reapply_delay_days: int = 30
    assessment_question_count: int = 10
    assessment_pass_score: int = 8
    assessment_attempts_per_day: int = 3

    request_base_fee_ngwee: int = 4_500
    request_included_item_count: int = 10
    request_extra_item_fee_ngwee: int = 200
    request_max_item_count: int = 50
    budget_cap_min_ngwee: int = 2_000
    budget_cap_max_ngwee: int = 300_000
    delivery_base_fee_ngwee: int = 2_000
    delivery_fee_per_kilometer_ngwee: int = 400
    delivery_max_distance_meters: int = 15_000
    earner_fee_share_percent: int = 80
    catalogue_order_max_ngwee: int = 20_000_000
    low_stock_threshold: int = 5
    # The product feed, and a search with a short word, read this many of the nearest stores.
    feed_store_count: int = 50
    # Search reads this many of the nearest stores, and the others only if those have no match.
    search_store_count: int = 100

    referral_attribution_window: timedelta = timedelta(days=7)
    referral_pages_per_ip_per_minute: int = 600

    credit_hold_duration: timedelta = timedelta(hours=24)
    withdrawal_min_ngwee: int = 2_000
    withdrawal_daily_max_ngwee: int = 500_000
    transfer_overdue_timeout: timedelta = timedelta(minutes=30)

    draft_timeout: timedelta = timedelta(minutes=30)
    acceptance_timeout: timedelta = timedelta(minutes=60)
    shopping_start_timeout: timedelta = timedelta(minutes=45)
    order_overdue_timeout: timedelta = timedelta(hours=3)
    substitute_answer_timeout: timedelta = timedelta(minutes=10)
    delivery_code_max_attempts: int = 5
    # Chat stays writable, and a problem can be reported, for this long after an order closes.
    closed_order_grace_period: timedelta = timedelta(hours=24)

    saved_address_max_count: int = 20
    offer_radius_meters: int = 5_000
    # A phone sends two.
    position_changes_per_minute: int = 6
    presence_timeout: timedelta = timedelta(minutes=10)

    messages_per_minute: int = 30
    typing_events_per_minute: int = 60
    # An urgent notification goes out by SMS once it has been unread for this long.
    sms_fallback_delay: timedelta = timedelta(minutes=3)
    notification_max_attempts: int = 5

    image_max_bytes: int = 15 * 1024 * 1024
    image_max_pixels: int = 64_000_000
    uploads_per_hour: int = 600
    json_body_max_bytes: int = 64 * 1024


class Settings(ProductRules):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    # Comma-separated Fernet keys. The first encrypts; all of them decrypt.
    encryption_keys: SecretStr
    public_url: str
    media_directory: Path
    support_phone: str
    support_email: str
    # Comma-separated SHA-256 fingerprints of the app's signing certificates, for App Links.
    android_cert_fingerprints: str = ""

    # Alerts are emailed to the admins if mail_server is set.
    mail_server: str | None = None
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    # Defaults to support_email.
    mail_sender: str | None = None

    # A regular expression for origins, besides public_url, that may open a socket.
    extra_origin_pattern: str | None = None
    database_pool_size: int = 20
    trusted_proxy_count: int = 0
    bcrypt_rounds: int = 10
    log_level: str = "INFO"

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def redis_namespace(self) -> str:
        """Prefix of every Redis key and channel, so that deployments can share a server."""
        return str(self.sqlalchemy_url.database)

    def is_allowed_origin(self, origin: str | None) -> bool:
        if origin and self.extra_origin_pattern and re.fullmatch(self.extra_origin_pattern, origin):
            return True
        return origin == self.public_url.rstrip("/")
