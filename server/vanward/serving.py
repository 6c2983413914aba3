"""The uvicorn options of the production server."""

from typing import Any

from vanward.logs import LOG_CONFIG
from vanward.settings import Settings

# A phone sends only its token, which has about 150 bytes.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that is closing.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 30
# uvicorn kills a worker that is silent for longer, and can take as long to notice a dead one.
WORKER_HEALTH_TIMEOUT_SECONDS = 15


def build_uvicorn_options(settings: Settings) -> dict[str, Any]:
    return {
        "forwarded_allow_ips": settings.trusted_proxies,
        "log_config": LOG_CONFIG,
        "access_log": False,
        "server_header": False,
        "timeout_keep_alive": KEEP_ALIVE_SECONDS,
        "timeout_graceful_shutdown": SHUTDOWN_TIMEOUT_SECONDS,
        "timeout_worker_healthcheck": WORKER_HEALTH_TIMEOUT_SECONDS,
        "ws_max_size": MAX_WEBSOCKET_MESSAGE_BYTES,
        # Messages are a few bytes long, and a compressor would cost memory for each connection.
        "ws_per_message_deflate": False,
    }
