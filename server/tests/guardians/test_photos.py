from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from tests.support.clients import encode_image, read_error, read_invalid_fields, read_json


@pytest.fixture
def store_photo(mother, child_id):
    """Uploads a photo, and returns the bytes that the server serves for it."""

    async def store_photo(photo):
        guardian = read_json(await mother.upload_guardian(child_id, photo=photo))
        return (await mother.get(guardian["photoUrl"])).content

    return store_photo


def encode_camera_photo(size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Model] = "TECNO Spark 20"
    return encode_image(Image.new("RGB", size), exif=exif, comment="TECNO")


async def test_rotated_12_megapixel_photo_becomes_an_upright_1024_pixel_jpeg(store_photo):
    stored = Image.open(BytesIO(await store_photo(encode_camera_photo((4000, 3000)))))

    assert (stored.format, stored.size) == ("JPEG", (768, 1024))


async def test_metadata_is_dropped(store_photo):
    assert b"TECNO" not in await store_photo(encode_camera_photo((400, 300)))


async def test_noisy_photo_is_compressed_to_500_kb(store_photo):
    noise = Image.frombytes("RGB", (1024, 1024), Random(1).randbytes(3 * 1024 * 1024))

    assert len(await store_photo(encode_image(noise, "PNG"))) <= 500_000


@pytest.mark.parametrize(
    "photo",
    [b"%PDF-1.7", encode_image()[:700], encode_image(Image.new("1", (5001, 5000)), "PNG")],
    ids=["not an image", "truncated", "over 25 megapixels"],
)
async def test_unusable_photo_creates_no_guardian(mother, child_id, photo):
    response = await mother.upload_guardian(child_id, photo=photo)

    assert read_invalid_fields(response) == ["photo"]
    assert await mother.get_json(f"/children/{child_id}/guardians") == []


async def test_photo_over_5_mb_is_refused(mother, child_id):
    response = await mother.upload_guardian(child_id, photo=bytes(5 * 1024 * 1024 + 1))

    assert read_error(response) == (413, "payload_too_large")


async def test_thumbnail_is_a_small_square(mother, pending_guardian):
    response = await mother.get(f"{pending_guardian['photoUrl']}&size=thumbnail")

    assert Image.open(BytesIO(response.content)).size == (192, 192)


async def test_photo_needs_authentication(client, pending_guardian):
    assert (await client.get(pending_guardian["photoUrl"])).status_code == 401


async def test_photo_replaced_by_the_school_gets_a_new_url(
    school, child_id, mother, pending_guardian
):
    files = {"photo": encode_image(Image.new("RGB", (100, 100), "red"))}

    await school.put(f"/guardians/{pending_guardian['id']}/photo", files=files)

    [guardian] = await mother.get_json(f"/children/{child_id}/guardians")
    assert guardian["photoUrl"] != pending_guardian["photoUrl"]
