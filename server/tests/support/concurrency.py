from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from bashirni.core.database import db


def run_concurrently(functions):
    """Start each of `functions` on its own thread at the same moment, and return their results."""
    db.session.commit()
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(call_after_barrier, functions))
    db.session.expire_all()
    return results
