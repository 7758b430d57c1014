"""The console's test login, and applications that wait for its review."""

from datetime import date, timedelta
from io import BytesIO
from uuid import UUID

from PIL import Image, ImageDraw

from dev.seed.accounts import create_account
from dev.seed.illustrations import ASSET_DIRECTORY, Tint, store_illustration
from dev.seed.support import rewind_clock
from tumako.accounts.models import Role, User
from tumako.admin.accounts import create_admin
from tumako.media.models import MediaPurpose
from tumako.media.services import store_image
from tumako.verification.applications import Identity, submit_application
from tumako.verification.assessment import mark_attempt, start_attempt
from tumako.verification.models import ApplicationPurpose, ShopperApplication

ADMIN_EMAIL = "admin@tumako.example"
ADMIN_PASSWORD = "development-only-password"

MAN_ASSET = "1f468-1f3ff"
WOMAN_ASSET = "1f469-1f3ff"
PURPOSES_BY_ROLE = {
    Role.SHOPPER: ApplicationPurpose.SHOPPER,
    Role.COURIER: ApplicationPurpose.COURIER,
    Role.VENDOR: ApplicationPurpose.BADGE,
}
# Two share an NRC number and one is a resident foreigner, so that the queue shows flags.
APPLICANTS = [
    ("Mercy Chilufya", Role.SHOPPER, date(1998, 4, 12), "284715/11/1", WOMAN_ASSET),
    ("Kelvin Mumba", Role.COURIER, date(1995, 9, 3), "519042/61/1", MAN_ASSET),
    ("Tendai Moyo", Role.VENDOR, date(1987, 1, 27), "730268/11/2", WOMAN_ASSET),
    ("Brian Lungu", Role.SHOPPER, date(2003, 11, 19), "519042/61/1", MAN_ASSET),
]


def seed_verification() -> None:
    create_admin(ADMIN_EMAIL, "Misozi Daka", ADMIN_PASSWORD)
    for index, (name, role, dob, nrc_number, portrait_asset) in enumerate(APPLICANTS):
        rewind_clock(timedelta(hours=20 - 6 * index))
        user = create_account(f"+26097100090{index}", name, role)
        submit_sample_application(user, role, build_identity(user, dob, nrc_number, portrait_asset))


def submit_sample_application(user: User, role: Role, identity: Identity) -> ShopperApplication:
    if role == Role.SHOPPER:
        attempt = start_attempt(user.id)
        answers = [question["correct_index"] for question in attempt.questions]
        mark_attempt(user.id, attempt.id, answers)
    return submit_application(user.id, PURPOSES_BY_ROLE[role], identity, has_android_phone=True)


def build_identity(user: User, dob: date, nrc_number: str, portrait_asset: str) -> Identity:
    front = {"Number": nrc_number, "Full name": str(user.name), "Date of birth": f"{dob:%d.%m.%Y}"}
    back = {"Village": "Specimen", "District": "Lusaka", "Registered": str(dob.year + 16)}
    return Identity(
        dob,
        nrc_number,
        nrc_front_id=store_specimen_card(user.id, front, portrait_asset),
        nrc_back_id=store_specimen_card(user.id, back),
        selfie_id=store_illustration(user.id, MediaPurpose.SELFIE, portrait_asset, Tint.BLUE),
    )


def store_specimen_card(
    owner_id: UUID, values_by_label: dict[str, str], portrait_asset: str | None = None
) -> UUID:
    canvas = Image.new("RGB", (720, 720), "#8A6038")
    draw = ImageDraw.Draw(canvas)
    draw.rounded_rectangle((30, 150, 690, 570), radius=24, fill="#D5EBD3")
    draw.text((360, 200), "SPECIMEN REGISTRATION CARD", "#1F5132", anchor="mm", font_size=30)
    for index, (label, value) in enumerate(values_by_label.items()):
        draw.text((64, 265 + index * 95), label.upper(), "#4B6B55", font_size=20)
        draw.text((64, 290 + index * 95), value.upper(), "#14231A", font_size=34)
    if portrait_asset:
        portrait = Image.open(ASSET_DIRECTORY / f"{portrait_asset}.webp").convert("RGBA")
        canvas.paste(portrait, (410, 270), portrait)
    buffer = BytesIO()
    canvas.save(buffer, "JPEG", quality=90)
    return store_image(owner_id, MediaPurpose.NRC_PHOTO, buffer).id
