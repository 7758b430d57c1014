"""Chat events. They go to the sessions of the current parties, never to a room's members.

An eviction travels through Redis and can be lost. Recipients that are read from PostgreSQL for
each event include no former party and no ended session, whatever happened to the eviction.
"""

from tumako.chat.schemas import MessageSchema, ReadMarkSchema, TypingSchema
from tumako.core.events import SocketEvent

MESSAGE_NEW = SocketEvent("message:new", MessageSchema)
MESSAGE_READ = SocketEvent("message:read", ReadMarkSchema)
TYPING = SocketEvent("typing", TypingSchema)
