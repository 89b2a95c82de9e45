"""Development entry point of the worker: `python -m dev.worker`."""

from alecrim.settings import Settings
from alecrim.worker import run_worker

if __name__ == "__main__":
    run_worker(Settings())
