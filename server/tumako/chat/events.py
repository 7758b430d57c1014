"""Chat events. They go to every live session of the current parties, in the order's room or not.

The app counts unread messages and raises alerts for orders whose room it has not joined.
"""

from tumako.chat.schemas import MessageSchema, ReadMarkSchema, TypingSchema
from tumako.core.events import SocketEvent

MESSAGE_NEW = SocketEvent("message:new", MessageSchema)
MESSAGE_READ = SocketEvent("message:read", ReadMarkSchema)
TYPING = SocketEvent("typing", TypingSchema)
