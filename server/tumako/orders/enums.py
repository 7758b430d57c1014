from enum import StrEnum, auto


class OrderType(StrEnum):
    CATALOGUE = auto()
    REQUEST = auto()


class StoreType(StrEnum):
    SUPERMARKET = auto()
    PHARMACY = auto()
    MARKET = auto()


class OrderStatus(StrEnum):
    DRAFT = auto()
    POSTED = auto()
    PLACED = auto()
    ACCEPTED = auto()
    SHOPPING = auto()
    RECEIPT_UPLOADED = auto()
    PREPARING = auto()
    READY = auto()
    DELIVERING = auto()
    HANDED_OVER = auto()
    PICKED_UP = auto()
    DELIVERED = auto()
    REJECTED = auto()
    CANCELLED = auto()
    EXPIRED = auto()
    FAILED = auto()


SHOPPING_STATUSES = (OrderStatus.SHOPPING, OrderStatus.RECEIPT_UPLOADED)
# The goods are packed and wait for a delivery agent.
DISPATCH_STATUSES = (OrderStatus.RECEIPT_UPLOADED, OrderStatus.READY)
IN_TRANSIT_STATUSES = (OrderStatus.DELIVERING, OrderStatus.HANDED_OVER, OrderStatus.PICKED_UP)
CLOSED_STATUSES = (
    OrderStatus.DELIVERED,
    OrderStatus.REJECTED,
    OrderStatus.CANCELLED,
    OrderStatus.EXPIRED,
    OrderStatus.FAILED,
)
ACTIVE_STATUSES = tuple(
    status for status in OrderStatus if status not in (OrderStatus.DRAFT, *CLOSED_STATUSES)
)


class Party(StrEnum):
    """Who may take an action. One user can be several parties of the same order."""

    CUSTOMER = auto()
    VENDOR = auto()
    SHOPPER = auto()
    COURIER = auto()
    DELIVERY_AGENT = auto()
    # A shopper or courier who answers an offer, and is not a party yet.
    CANDIDATE = auto()
    ADMIN = auto()
    SYSTEM = auto()


class OrderAction(StrEnum):
    PAY = auto()
    CONFIRM_PAYMENT = auto()
    EXPIRE = auto()
    CANCEL = auto()
    ACCEPT_REQUEST = auto()
    RELEASE_JOB = auto()
    START_SHOPPING = auto()
    MARK_ITEM = auto()
    ANSWER_SUBSTITUTE = auto()
    REQUEST_CAP_RAISE = auto()
    WITHDRAW_CAP_RAISE = auto()
    PAY_CAP_RAISE = auto()
    DECLINE_CAP_RAISE = auto()
    ADD_RECEIPT = auto()
    REMOVE_RECEIPT = auto()
    REPORT_NOTHING_AVAILABLE = auto()
    ACCEPT_ORDER = auto()
    REJECT_ORDER = auto()
    START_PREPARING = auto()
    MARK_READY = auto()
    OFFER_TO_COURIERS = auto()
    WITHDRAW_COURIER_OFFER = auto()
    ACCEPT_DELIVERY = auto()
    RELEASE_DELIVERY = auto()
    HAND_OVER = auto()
    START_DELIVERY = auto()
    DELIVER = auto()
    REISSUE_DELIVERY_CODE = auto()
    SET_CALL_PERMISSION = auto()
    ABANDON_JOB = auto()
    FAIL = auto()


class CloseReason(StrEnum):
    NOT_PAID = auto()
    NOT_ACCEPTED = auto()
    OUT_OF_STOCK = auto()
    CUSTOMER_CANCELLED = auto()
    VENDOR_CANCELLED = auto()
    VENDOR_REJECTED = auto()
    NOTHING_AVAILABLE = auto()
    CLOSED_BY_ADMIN = auto()


class FailureResolution(StrEnum):
    """How the money of a failed order is divided."""

    REFUND = auto()
    # The customer is refunded, and the platform pays the shopper or vendor for the goods.
    REFUND_AND_REIMBURSE = auto()
    SETTLE_AS_DELIVERED = auto()


class ItemStatus(StrEnum):
    PENDING = auto()
    FOUND = auto()
    MISSING = auto()
    SUBSTITUTE_PROPOSED = auto()
    SUBSTITUTED = auto()
    SUBSTITUTE_DECLINED = auto()


class CapRaiseStatus(StrEnum):
    OPEN = auto()
    PAID = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
