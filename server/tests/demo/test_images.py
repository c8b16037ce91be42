from itertools import pairwise

import pytest

from bashirni.ads.models import AdState, Category
from dev.demo.images import ImageSelector, load_image_selectors
from dev.demo.records import load_ad_records


def create_image_directory(directory, *file_names):
    directory.mkdir()
    for file_name in file_names:
        (directory / file_name).touch()
    return directory


def find_record(model_id):
    return next(record for record in load_ad_records() if record.model_id == model_id)


@pytest.mark.parametrize("category", Category)
def test_adjacent_active_ads_have_different_covers(category):
    selector = load_image_selectors()[category]
    records = [record for record in load_ad_records() if record.category is category]
    covers = {record: selector.select_images(record)[0] for record in records}

    active_covers = [covers[record] for record in records if record.state is AdState.ACTIVE]

    assert all(first != second for first, second in pairwise(active_covers))


def test_image_of_the_same_model_outranks_the_body_style(tmp_path):
    directory = create_image_directory(tmp_path / "car", "suv-white.jpg", "toyota-prado-red.jpg")

    image_paths = ImageSelector(directory).select_images(find_record("toyota-prado"))

    assert image_paths == [directory / "toyota-prado-red.jpg"]


def test_demo_image_directory_replaces_the_bundled_images(tmp_path, monkeypatch):
    create_image_directory(tmp_path / "property", "villa.jpg")
    create_image_directory(tmp_path / "car", "any.jpg", "CREDITS.md")
    monkeypatch.setenv("DEMO_IMAGE_DIRECTORY", str(tmp_path))

    image_paths = load_image_selectors()[Category.CAR].select_images(find_record("toyota-camry"))

    assert image_paths == [tmp_path / "car" / "any.jpg"]


def test_directory_without_images_is_reported(tmp_path, monkeypatch):
    monkeypatch.setenv("DEMO_IMAGE_DIRECTORY", str(tmp_path))

    with pytest.raises(FileNotFoundError, match="DEMO_IMAGE_DIRECTORY"):
        load_image_selectors()
