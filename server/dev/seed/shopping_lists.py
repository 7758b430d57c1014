"""What the sample customers ask shoppers to buy, and the receipts for it."""

from dataclasses import dataclass
from io import BytesIO
from uuid import UUID

from PIL import Image, ImageDraw, ImageFont

from dev.seed.illustrations import Tint, store_illustration
from tumako.media.models import MediaPurpose
from tumako.media.services import store_image
from tumako.orders.enums import StoreType

BASKET_ASSET = "1f9fa"


@dataclass(frozen=True)
class ShoppingList:
    store_type: StoreType
    store_name: str
    cap_kwacha: int
    kwacha_by_item: dict[str, int]

    @property
    def total_kwacha(self) -> int:
        return sum(self.kwacha_by_item.values())

    @property
    def is_declared(self) -> bool:
        """A market stall gives no till receipt."""
        return self.store_type == StoreType.MARKET


SHOPPING_LISTS = [
    ShoppingList(
        StoreType.MARKET,
        "Kabwata Market",
        400,
        {
            "2 heaps of tomatoes": 40,
            "1 kg onions": 25,
            "500 g kapenta": 170,
            "3 bundles of chibwabwa": 15,
            "1 tray of eggs": 95,
        },
    ),
    ShoppingList(
        StoreType.SUPERMARKET,
        "Chilenje Supermarket",
        650,
        {
            "25 kg breakfast mealie meal": 340,
            "2 L cooking oil": 115,
            "2 kg sugar": 78,
            "1 loaf of bread": 24,
        },
    ),
    ShoppingList(
        StoreType.PHARMACY,
        "Burma Road Chemist",
        150,
        {"Paracetamol, 20 tablets": 22, "4 ORS sachets": 28, "Mosquito repellent": 65},
    ),
    ShoppingList(
        StoreType.MARKET,
        "Soweto Market",
        350,
        {"1 village chicken": 180, "1 meda of groundnuts": 90, "1 heap of impwa": 20},
    ),
    ShoppingList(
        StoreType.SUPERMARKET,
        "Kamwala Cash and Carry",
        400,
        {"2 kg washing powder": 98, "Nappies, size 3": 185, "2 bars of bath soap": 36},
    ),
    ShoppingList(
        StoreType.MARKET,
        "Libala Market",
        300,
        {"3 fresh bream": 165, "1 heap of sweet potatoes": 40, "2 bundles of kalembula": 10},
    ),
    ShoppingList(
        StoreType.SUPERMARKET,
        "Chilimbulu Superette",
        300,
        {"2 kg Mongu rice": 85, "2 L fresh milk": 58, "Tea bags": 32, "Peanut butter": 46},
    ),
]


def store_receipt_photo(shopper_id: UUID, shopping_list: ShoppingList) -> UUID:
    if shopping_list.is_declared:
        return store_illustration(shopper_id, MediaPurpose.RECEIPT, BASKET_ASSET, Tint.GREEN)
    lines = [*shopping_list.kwacha_by_item.items(), ("TOTAL", shopping_list.total_kwacha)]
    canvas = Image.new("RGB", (400, 120 + 40 * len(lines)), "#FBFAF6")
    draw = ImageDraw.Draw(canvas)
    font = ImageFont.load_default(18)
    draw.text((200, 48), shopping_list.store_name.upper(), "black", font, anchor="mm")
    for index, (name, kwacha) in enumerate(lines):
        top = 96 + 40 * index
        draw.text((24, top), name, "black", font)
        draw.text((376, top), f"{kwacha}.00", "black", font, anchor="ra")
    buffer = BytesIO()
    canvas.save(buffer, "JPEG")
    return store_image(shopper_id, MediaPurpose.RECEIPT, buffer).id
