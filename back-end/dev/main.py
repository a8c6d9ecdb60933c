"""The development entry: `python -m dev.serve`, or `uvicorn dev.main:app` once migrated."""

from dev.application import create_dev_app
from dev.settings import DevSettings

app = create_dev_app(DevSettings())
