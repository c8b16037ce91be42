"""`python -m dev.disposable_server`: the development server on data that is discarded at exit."""

import logging
import os
import signal
import sys
import tempfile

from dev.__main__ import main as run_development_server
from dev.database import drop_database, replace_database_name
from dev.settings import DevelopmentSettings


def main() -> None:
    settings = DevelopmentSettings()
    database_url = replace_database_name(settings.database_url, f"bashirni_e2e_{os.getpid()}")
    # The default SIGTERM handler would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with tempfile.TemporaryDirectory(prefix="bashirni-e2e-") as media_directory:
        os.environ.update(DATABASE_URL=database_url, MEDIA_DIRECTORY=media_directory)
        try:
            run_development_server()
        finally:
            signal.signal(signal.SIGTERM, signal.SIG_IGN)
            # The worker threads run until the process exits, and fail without the database.
            logging.disable()
            drop_database(database_url)


if __name__ == "__main__":
    main()
