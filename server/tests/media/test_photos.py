import io
import random
import struct

import blurhash
import pytest
from PIL import Image, ImageCms

from bashirni.media.errors import InvalidMediaError
from bashirni.media.photos import render_photo
from tests.media.builders import (
    BLUE,
    CAMERA_NAME,
    build_exif,
    draw_image,
    encode_photo,
    encode_video,
    find_red_corner,
)

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def render_full_image(content):
    return Image.open(io.BytesIO(render_photo(io.BytesIO(content)).full_jpeg))


def get_error_code(content):
    with pytest.raises(InvalidMediaError) as raised:
        render_photo(io.BytesIO(content))
    return raised.value.code


def draw_noise(size):
    return Image.frombytes("RGB", size, random.Random(1).randbytes(size[0] * size[1] * 3))


def build_swapped_primaries_profile():
    """Return sRGB with its red and blue primaries exchanged."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")


@pytest.mark.parametrize("image_format", FORMATS)
@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_corner"),
    [
        (1, (320, 240), "top left"),
        (2, (320, 240), "top right"),
        (3, (320, 240), "bottom right"),
        (4, (320, 240), "bottom left"),
        (5, (240, 320), "top left"),
        (6, (240, 320), "top right"),
        (7, (240, 320), "bottom right"),
        (8, (240, 320), "bottom left"),
    ],
)
def test_photo_is_rotated_upright_once(image_format, orientation, expected_size, expected_corner):
    image = render_full_image(encode_photo(None, image_format, exif=build_exif(orientation)))

    assert (image.size, find_red_corner(image)) == (expected_size, expected_corner)


def test_damaged_exif_tag_does_not_prevent_rotation():
    gps_pointer, empty_gps_pointer = (struct.pack(">HHI", 0x8825, 4, count) for count in (1, 0))
    exif = build_exif(6).replace(gps_pointer, empty_gps_pointer)

    assert render_full_image(encode_photo(exif=exif)).size == (240, 320)


def test_multi_picture_jpeg_gives_its_first_picture_upright():
    gain_map = Image.new("RGB", (80, 60))
    content = encode_photo(None, "MPO", save_all=True, append_images=[gain_map], exif=build_exif(6))

    image = render_full_image(content)

    assert (image.size, find_red_corner(image)) == ((240, 320), "top right")


@pytest.mark.parametrize("image_format", FORMATS)
def test_metadata_is_removed(image_format):
    text = CAMERA_NAME.encode()
    content = encode_photo(None, image_format, exif=build_exif(), comment=text, xmp=text)

    photo = render_photo(io.BytesIO(content))

    assert text in content
    assert text not in photo.full_jpeg + photo.thumbnail.card_webp


def test_large_photo_is_resized_for_the_gallery_and_the_card():
    photo = render_photo(io.BytesIO(encode_photo(draw_image((4000, 3000)))))

    assert (photo.width, photo.height) == (1600, 1200)
    assert Image.open(io.BytesIO(photo.thumbnail.card_webp)).size == (720, 540)


def test_detailed_card_image_is_compressed_harder():
    image = draw_noise((120, 90)).resize((720, 540))

    photo = render_photo(io.BytesIO(encode_photo(image, "PNG")))

    assert len(photo.thumbnail.card_webp) < 60_000 < len(encode_photo(image, "WEBP", quality=70))


def test_blurhash_decodes_to_the_colour_of_the_photo():
    photo = render_photo(io.BytesIO(encode_photo(Image.new("RGB", (64, 64), BLUE))))

    assert blurhash.decode(photo.thumbnail.blurhash, 4, 4)[2][2] == pytest.approx(BLUE, abs=15)


@pytest.mark.parametrize(
    ("content", "expected_colour"),
    [
        (encode_photo(Image.new("CMYK", (8, 8), (0, 255, 255, 0))), (255, 0, 0)),
        (encode_photo(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"), (255, 255, 255)),
        (encode_photo(Image.new("P", (8, 8)), "PNG", transparency=0), (255, 255, 255)),
        (encode_photo(Image.new("I;16", (8, 8), 0x8000), "PNG"), (128, 128, 128)),
        (encode_photo(icc_profile=build_swapped_primaries_profile()), BLUE),
        (encode_photo(Image.new("RGB", (8, 8), BLUE), icc_profile=b"damaged"), BLUE),
    ],
    ids=["cmyk", "alpha", "palette", "16-bit", "colour profile", "damaged profile"],
)
def test_colours_are_converted_to_srgb(content, expected_colour):
    assert render_full_image(content).getpixel((2, 2)) == pytest.approx(expected_colour, abs=5)


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_photo_is_refused(image_format):
    content = encode_photo(draw_noise((200, 200)), image_format)

    assert get_error_code(content[: len(content) * 3 // 4]) == "media_damaged"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_photo(None, "TIFF"), encode_video()],
    ids=["empty", "text", "tiff", "video"],
)
def test_other_file_is_refused(content):
    assert get_error_code(content) == "media_unsupported"


def test_image_above_52_megapixels_is_refused():
    content = encode_photo(Image.new("1", (7300, 7200)), "PNG")

    assert get_error_code(content) == "image_too_large"


def test_jpeg_above_52_megapixels_is_decoded_at_a_smaller_scale():
    assert render_full_image(encode_photo(Image.new("L", (9000, 6000)))).size == (1600, 1067)


def test_progressive_jpeg_above_52_megapixels_is_refused():
    stored_size, declared_size = struct.pack(">HH", 240, 320), struct.pack(">HH", 6000, 9000)
    content = encode_photo(progressive=True).replace(stored_size, declared_size, 1)

    assert get_error_code(content) == "image_too_large"
