"""A push relay that records its tokens, and can stop answering in the middle of a delivery."""

import json
import math
import threading

from benchmarks.local_server import RELAY_SUCCESS_BODY


class RecordingRelay:
    def __init__(self):
        self.tokens = []
        self.is_blocked = False
        self._push_limit = math.inf
        self._resume_event = threading.Event()
        self._lock = threading.Lock()

    def block_responses_after(self, push_count):
        self._push_limit = push_count

    def resume_responses(self):
        self._push_limit = math.inf
        self._resume_event.set()

    def receive_push(self, _path, body):
        """A blocked push fails and is not recorded, so the worker has to send it again."""
        with self._lock:
            if body and len(self.tokens) < self._push_limit:
                self.tokens += json.loads(body)["notifications"][0]["tokens"]
                return RELAY_SUCCESS_BODY
        self.is_blocked = True
        self._resume_event.wait()
        raise ConnectionAbortedError
