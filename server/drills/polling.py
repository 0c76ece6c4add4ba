import socket

from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_S = 120
POLL_INTERVAL_S = 0.1


def find_free_port():
    with socket.socket() as probe_socket:
        probe_socket.bind((LOOPBACK_HOST, 0))
        return probe_socket.getsockname()[1]


def wait_until(get_result):
    """Return the first truthy result of `get_result`, or raise RetryError after WAIT_TIMEOUT_S."""
    retrying = Retrying(
        retry=retry_if_not_result(bool),
        wait=wait_fixed(POLL_INTERVAL_S),
        stop=stop_after_delay(WAIT_TIMEOUT_S),
    )
    return retrying(get_result)
