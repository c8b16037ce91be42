import pytest


@pytest.fixture(autouse=True)
def use_bundled_images(monkeypatch):
    monkeypatch.delenv("DEMO_IMAGE_DIRECTORY", raising=False)
