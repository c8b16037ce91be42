import pytest

from bashirni.ads.models import AdState
from bashirni.core.settings import get_settings
from tests.ads.builders import create_property_ad


@pytest.fixture
def draft_id(owner):
    return create_property_ad(owner.user, state=AdState.DRAFT, photo_count=0).id


@pytest.fixture
def list_stored_files(app):
    """Returns a function that lists the extension, or else the name, of each stored file."""
    directory = get_settings().media_directory
    return lambda: sorted(
        path.suffix or path.name for path in directory.rglob("*") if path.is_file()
    )
