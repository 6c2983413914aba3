import gc
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """Spare code that creates many long-lived objects from the collector's repeated scans."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()
