import time
from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_microseconds() -> int:
    return time.time_ns() // 1000
