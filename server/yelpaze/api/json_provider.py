"""Flask's JSON encoding and decoding, on Pydantic's implementation."""

from flask.json.provider import JSONProvider
from pydantic_core import from_json, to_json


class PydanticJsonProvider(JSONProvider):
    """Unlike the default, leaves Turkish letters unescaped and refuses unbounded nesting."""

    def dumps(self, obj: object, **kwargs: object) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        return from_json(s, allow_inf_nan=False)
